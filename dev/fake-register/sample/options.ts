import type { OptionGroup, ProductOption } from '@/domain/catalog/catalog';
import type { Translatable } from './translatable';

type SampleOption = Translatable<Omit<ProductOption, 'active'>>;

export const SAMPLE_OPTION_GROUPS: (Translatable<Omit<OptionGroup, 'options'>> & {
  options: SampleOption[];
})[] = [
  {
    id: 'beer-size',
    name: { en: 'Size', de: 'Größe' },
    minCount: 1,
    maxCount: 1,
    isVariant: true,
    options: [
      { id: 'beer-small', name: { en: '0.3 L', de: '0,3 l' }, surchargeCents: 0, allergens: [] },
      {
        id: 'beer-large',
        name: { en: '0.5 L', de: '0,5 l' },
        surchargeCents: 90,
        isDefault: true,
        allergens: [],
      },
    ],
  },
  {
    id: 'wine-size',
    name: { en: 'Glass', de: 'Glas' },
    minCount: 1,
    maxCount: 1,
    isVariant: true,
    options: [
      { id: 'wine-small', name: '1/8', surchargeCents: 0, isDefault: true, allergens: [] },
      { id: 'wine-large', name: '1/4', surchargeCents: 450, allergens: [] },
    ],
  },
  {
    id: 'soft-size',
    name: { en: 'Size', de: 'Größe' },
    minCount: 1,
    maxCount: 1,
    isVariant: true,
    options: [
      { id: 'soft-small', name: { en: '0.3 L', de: '0,3 l' }, surchargeCents: 0, allergens: [] },
      {
        id: 'soft-large',
        name: { en: '0.5 L', de: '0,5 l' },
        surchargeCents: 100,
        isDefault: true,
        allergens: [],
      },
    ],
  },
  {
    id: 'side',
    name: { en: 'Side', de: 'Beilage' },
    minCount: 1,
    maxCount: 1,
    options: [
      {
        id: 'side-fries',
        name: { en: 'Fries', de: 'Pommes' },
        surchargeCents: 0,
        isDefault: true,
        allergens: [],
      },
      {
        id: 'side-potatoes',
        name: { en: 'Potatoes', de: 'Kartoffeln' },
        surchargeCents: 0,
        allergens: ['milk'],
      },
      {
        id: 'side-salad',
        name: { en: 'Salad', de: 'Salat' },
        surchargeCents: 150,
        allergens: ['mustard'],
      },
    ],
  },
  {
    id: 'extras',
    name: 'Extras',
    minCount: 0,
    maxCount: 3,
    options: [
      {
        id: 'fried-egg',
        name: { en: 'Fried egg', de: 'Spiegelei' },
        surchargeCents: 180,
        allergens: ['eggs'],
      },
      {
        id: 'pepper-sauce',
        name: { en: 'Pepper sauce', de: 'Pfeffersauce' },
        surchargeCents: 250,
        allergens: ['milk', 'celery'],
      },
      {
        id: 'onions',
        name: { en: 'Onions', de: 'Röstzwiebeln' },
        surchargeCents: 0,
        allergens: ['gluten'],
      },
    ],
  },
  {
    id: 'doneness',
    name: { en: 'Doneness', de: 'Garstufe' },
    minCount: 1,
    maxCount: 1,
    options: [
      { id: 'rare', name: { en: 'Rare', de: 'Englisch' }, surchargeCents: 0, allergens: [] },
      { id: 'medium-rare', name: 'Medium rare', surchargeCents: 0, allergens: [] },
      { id: 'medium', name: 'Medium', surchargeCents: 0, allergens: [] },
      { id: 'well-done', name: { en: 'Well done', de: 'Durch' }, surchargeCents: 0, allergens: [] },
    ],
  },
  {
    id: 'milk',
    name: { en: 'Milk', de: 'Milch' },
    minCount: 1,
    maxCount: 1,
    options: [
      {
        id: 'whole-milk',
        name: { en: 'Whole milk', de: 'Vollmilch' },
        surchargeCents: 0,
        isDefault: true,
        allergens: ['milk'],
      },
      {
        id: 'oat-milk',
        name: { en: 'Oat milk', de: 'Hafermilch' },
        surchargeCents: 50,
        allergens: ['gluten'],
      },
      {
        id: 'almond-milk',
        name: { en: 'Almond milk', de: 'Mandelmilch' },
        surchargeCents: 50,
        allergens: ['nuts'],
      },
    ],
  },
  {
    id: 'topping',
    name: { en: 'Topping', de: 'Dazu' },
    minCount: 0,
    maxCount: 2,
    options: [
      {
        id: 'vanilla-ice',
        name: { en: 'Vanilla ice cream', de: 'Vanilleeis' },
        surchargeCents: 180,
        allergens: ['milk', 'eggs'],
      },
      {
        id: 'cream',
        name: { en: 'Whipped cream', de: 'Schlagsahne' },
        surchargeCents: 80,
        allergens: ['milk'],
      },
    ],
  },
];
