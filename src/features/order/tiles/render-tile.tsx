import type { MenuProduct } from '@/domain/catalog/menu';
import { listTileVariants } from '@/domain/catalog/options';
import { SingleTile } from './single-tile';
import type { TileSettings } from './use-tile-settings';
import { VariantTile } from './variant-tile';

export function renderTile(product: MenuProduct, settings: TileSettings) {
  const Tile = listTileVariants(product).length > 0 ? VariantTile : SingleTile;
  return <Tile product={product} settings={settings} />;
}
