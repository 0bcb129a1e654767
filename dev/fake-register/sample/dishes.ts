import type { SampleCategory } from './menu';

export const SAMPLE_DISHES: SampleCategory[] = [
  {
    id: 'starters',
    name: { en: 'Starters', de: 'Vorspeisen' },
    kind: 'food',
    courseId: 'starters',
    products: [
      {
        id: 'beef-broth',
        name: { en: 'Beef broth', de: 'Rinderbrühe' },
        priceCents: 590,
        allergens: ['celery', 'gluten', 'eggs'],
      },
      {
        id: 'goat-cheese-salad',
        name: { en: 'Goat cheese salad', de: 'Ziegenkäsesalat' },
        priceCents: 1390,
        allergens: ['milk', 'nuts', 'mustard'],
      },
      {
        id: 'mixed-salad',
        name: { en: 'Mixed salad', de: 'Gemischter Salat' },
        priceCents: 480,
        allergens: ['mustard'],
      },
      { id: 'obatzda', name: 'Obatzda', priceCents: 890, allergens: ['milk', 'gluten'] },
      {
        id: 'smoked-trout',
        name: { en: 'Smoked trout tartare', de: 'Räucherforellentatar' },
        priceCents: 1150,
        allergens: ['fish', 'milk'],
      },
      {
        id: 'pretzel',
        name: { en: 'Pretzel', de: 'Brezel' },
        priceCents: 200,
        allergens: ['gluten'],
      },
    ],
  },
  {
    id: 'mains',
    name: { en: 'Mains', de: 'Hauptgerichte' },
    kind: 'food',
    courseId: 'mains',
    products: [
      {
        id: 'schnitzel',
        name: 'Wiener Schnitzel',
        priceCents: 1890,
        allergens: ['gluten', 'eggs', 'milk'],
        optionGroupIds: ['side'],
      },
      {
        id: 'steak',
        name: { en: 'Rump steak', de: 'Rumpsteak' },
        priceCents: 2890,
        allergens: ['milk', 'mustard'],
        optionGroupIds: ['side', 'extras', 'doneness'],
      },
      {
        id: 'kaesespaetzle',
        name: 'Käsespätzle',
        priceCents: 1350,
        allergens: ['gluten', 'eggs', 'milk'],
      },
      {
        id: 'trout',
        name: { en: 'Trout with almond butter', de: 'Forelle mit Mandelbutter' },
        priceCents: 2150,
        allergens: ['fish', 'milk', 'nuts'],
      },
      {
        id: 'goulash',
        name: { en: 'Beef goulash', de: 'Rindergulasch' },
        priceCents: 1640,
        allergens: ['celery', 'gluten'],
      },
      {
        id: 'risotto',
        name: { en: 'Pumpkin risotto', de: 'Kürbisrisotto' },
        priceCents: 1520,
        allergens: ['milk', 'nuts', 'sulphites'],
      },
      {
        id: 'spinach-dumplings',
        name: { en: 'Spinach dumplings', de: 'Spinatknödel' },
        priceCents: 1360,
        allergens: ['gluten', 'eggs', 'milk'],
      },
      {
        id: 'duck',
        name: { en: 'Half a duck with red cabbage', de: 'Halbe Ente mit Blaukraut' },
        priceCents: 2480,
        allergens: ['celery'],
      },
      {
        id: 'roast-pork',
        name: { en: 'Roast pork', de: 'Schweinebraten' },
        priceCents: 1750,
        allergens: ['celery', 'gluten'],
      },
      {
        id: 'burger',
        name: 'Burger',
        priceCents: 1200,
        allergens: ['gluten', 'sesame', 'mustard'],
        optionGroupIds: ['extras'],
      },
      {
        id: 'dish-of-the-day',
        name: { en: 'Dish of the day', de: 'Tagesgericht' },
        priceCents: 0,
        hasOpenPrice: true,
      },
    ],
  },
  {
    id: 'desserts',
    name: 'Desserts',
    kind: 'food',
    courseId: 'desserts',
    products: [
      {
        id: 'strudel',
        name: { en: 'Apple strudel', de: 'Apfelstrudel' },
        priceCents: 640,
        allergens: ['gluten', 'nuts', 'milk'],
        optionGroupIds: ['topping'],
      },
      { id: 'creme-brulee', name: 'Crème brûlée', priceCents: 750, allergens: ['milk', 'eggs'] },
      {
        id: 'kaiserschmarrn',
        name: 'Kaiserschmarrn',
        priceCents: 1150,
        allergens: ['gluten', 'eggs', 'milk'],
        optionGroupIds: ['topping'],
      },
      {
        id: 'sorbet',
        name: { en: 'Lemon sorbet', de: 'Zitronensorbet' },
        priceCents: 460,
        allergens: [],
      },
    ],
  },
];
