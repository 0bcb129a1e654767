import { listTileVariants } from '@/domain/catalog/options';
import { SingleTile } from './single-tile';
import type { TileProps } from './use-tile';
import { VariantTile } from './variant-tile';

export function ProductTile(props: TileProps) {
  return listTileVariants(props.product).length > 0 ? (
    <VariantTile {...props} />
  ) : (
    <SingleTile {...props} />
  );
}
