import { screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/ui/chip';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { renderAddItems } from './order-driver';
import { pressControl } from './user';

/** Renders Add items with the full sample menu, on the tab `categoryName`. */
export async function renderSampleMenu(categoryName, options = {}) {
  const app = await renderAddItems({ catalog: createSampleCatalog('en'), ...options });
  await pressControl(categoryName, TAB_ROLE);
  return app;
}

export async function addSteakWithSalad() {
  await pressControl(/^Rump steak,/);
  await pressControl('Salad, +€1.50', 'radio');
  await pressControl('Medium rare');
}

export async function filterAllergen(name) {
  await pressControl(/^Allergens/);
  await pressControl(name, 'checkbox');
}

export function findTile(name) {
  return screen.findByRole('button', { name });
}

export function listProductLabels() {
  const tiles = screen.getAllByRole('button', { name: /, €/ });
  return tiles.map(({ props }) => props.accessibilityLabel);
}
