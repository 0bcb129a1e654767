import type { LocalizedText } from './messages';

export const FOOD_TAX_RATE_PCT = 7;
const DRINK_TAX_RATE_PCT = 19;

type MenuItem = [id: string, priceCents: number, englishName: string, germanName?: string];
type MenuSection = { id: string; name: LocalizedText; taxRatePct: number; items: MenuItem[] };

export const SAMPLE_MENU: MenuSection[] = [
  {
    id: 'beer',
    name: { en: 'Beer', de: 'Bier' },
    taxRatePct: DRINK_TAX_RATE_PCT,
    items: [
      ['lager', 450, 'Lager 0.5 L', 'Helles 0,5 l'],
      ['wheat-beer', 490, 'Wheat beer 0.5 L', 'Hefeweizen 0,5 l'],
      ['radler', 450, 'Radler 0.5 L', 'Radler 0,5 l'],
      ['pils', 380, 'Pils 0.3 L', 'Pils 0,3 l'],
      ['weissbier', 510, 'Weißbier'],
      ['dark-beer', 470, 'Dark beer 0.5 L', 'Dunkles 0,5 l'],
      [
        'cellar-beer',
        520,
        'Unfiltered monastery cellar beer from the barrel 0.5 L',
        'Naturtrübes Klosterkellerbier vom Holzfass 0,5 l',
      ],
      ['alcohol-free-beer', 430, 'Alcohol-free beer 0.5 L', 'Alkoholfreies Bier 0,5 l'],
    ],
  },
  {
    id: 'wine',
    name: { en: 'Wine', de: 'Wein' },
    taxRatePct: DRINK_TAX_RATE_PCT,
    items: [
      ['veltliner', 540, 'Grüner Veltliner 1/8'],
      ['riesling', 580, 'Riesling 1/8'],
      ['mueller-thurgau', 490, 'Müller-Thurgau 1/8'],
      ['rose', 520, 'Rosé 1/8'],
      ['zweigelt', 560, 'Zweigelt 1/8'],
      ['pinot-noir', 3400, 'Pinot Noir, bottle', 'Spätburgunder, Flasche'],
      ['wine-spritzer', 460, 'Wine spritzer 0.25 L', 'Weinschorle 0,25 l'],
      ['prosecco', 550, 'Prosecco 0.1 L', 'Prosecco 0,1 l'],
    ],
  },
  {
    id: 'mains',
    name: { en: 'Mains', de: 'Hauptgerichte' },
    taxRatePct: FOOD_TAX_RATE_PCT,
    items: [
      ['schnitzel', 1890, 'Wiener Schnitzel'],
      ['kaesespaetzle', 1350, 'Käsespätzle'],
      ['roast-pork', 1750, 'Roast pork', 'Schweinebraten'],
      ['burger', 1200, 'Burger'],
      ['sausages', 1000, 'Sausages', 'Bratwürste'],
      ['kielbasa', 1500, 'Kiełbasa'],
      ['goulash', 1640, 'Beef goulash', 'Rindergulasch'],
      ['trout', 2150, 'Pan-fried trout', 'Forelle Müllerin'],
      ['spinach-dumplings', 1420, 'Spinach dumplings', 'Spinatknödel'],
      [
        'duck',
        2480,
        'Half a farmhouse duck with red cabbage and potato dumplings',
        'Halbe Bauernente mit Apfelblaukraut und Kartoffelknödeln',
      ],
    ],
  },
  {
    id: 'coffee',
    name: { en: 'Coffee', de: 'Kaffee' },
    taxRatePct: DRINK_TAX_RATE_PCT,
    items: [
      ['espresso', 320, 'Espresso'],
      ['americano', 350, 'Americano'],
      ['cappuccino', 390, 'Cappuccino'],
      ['latte-macchiato', 440, 'Latte macchiato'],
      ['hot-chocolate', 420, 'Hot chocolate', 'Heiße Schokolade'],
      ['tea', 300, 'Tea', 'Tee'],
    ],
  },
  {
    id: 'soft',
    name: { en: 'Soft', de: 'Alkoholfrei' },
    taxRatePct: DRINK_TAX_RATE_PCT,
    items: [
      ['apple-spritzer', 420, 'Apple spritzer 0.5 L', 'Apfelschorle 0,5 l'],
      ['cola', 400, 'Cola'],
      ['lemonade', 460, 'Elderflower lemonade', 'Holunderblütenlimonade'],
      ['orange-juice', 380, 'Orange juice', 'Orangensaft'],
      ['sparkling-water', 290, 'Sparkling water 0.25 L', 'Mineralwasser 0,25 l'],
      ['still-water', 620, 'Still water 0.75 L', 'Stilles Wasser 0,75 l'],
      ['tap-water', 0, 'Tap water', 'Leitungswasser'],
    ],
  },
  {
    id: 'salads',
    name: { en: 'Salads', de: 'Salate' },
    taxRatePct: FOOD_TAX_RATE_PCT,
    items: [
      ['mixed-salad', 480, 'Mixed salad', 'Gemischter Salat'],
      ['potato-salad', 440, 'Potato salad', 'Kartoffelsalat'],
      ['cucumber-salad', 420, 'Cucumber salad', 'Gurkensalat'],
      ['chicken-salad', 1480, 'Fried chicken salad', 'Backhendlsalat'],
      ['goat-cheese-salad', 1390, 'Goat cheese salad', 'Ziegenkäsesalat'],
    ],
  },
  {
    id: 'snacks',
    name: { en: 'Snacks', de: 'Brotzeit' },
    taxRatePct: FOOD_TAX_RATE_PCT,
    items: [
      ['soup', 600, 'Soup', 'Tagessuppe'],
      ['pretzel', 200, 'Pretzel', 'Brezel'],
      ['obatzda', 890, 'Obatzda'],
      ['cold-platter', 1380, 'Cold platter', 'Brotzeitbrettl'],
      ['fries', 430, 'Fries', 'Pommes frites'],
    ],
  },
  {
    id: 'desserts',
    name: { en: 'Desserts', de: 'Desserts' },
    taxRatePct: FOOD_TAX_RATE_PCT,
    items: [
      ['strudel', 500, 'Apple strudel', 'Apfelstrudel'],
      ['creme-brulee', 750, 'Crème brûlée'],
      ['kaiserschmarrn', 1150, 'Kaiserschmarrn'],
      ['black-forest-cake', 520, 'Black Forest cake', 'Schwarzwälder Kirschtorte'],
      ['sorbet', 460, 'Lemon sorbet', 'Zitronensorbet'],
    ],
  },
  {
    id: 'other',
    name: { en: 'Other', de: 'Sonstiges' },
    taxRatePct: DRINK_TAX_RATE_PCT,
    items: [
      ['fruit-brandy', 380, 'Fruit brandy 2 cl', 'Obstler 2 cl'],
      ['pear-brandy', 420, 'Pear brandy 2 cl', 'Williamsbirne 2 cl'],
      ['herbal-liqueur', 360, 'Herbal liqueur 2 cl', 'Kräuterlikör 2 cl'],
      ['takeaway-box', 50, 'Takeaway box', 'Mitnahmebox'],
      ['mug-deposit', 200, 'Mug deposit', 'Krugpfand'],
      ['deposit-return', -200, 'Deposit return', 'Pfandrückgabe'],
    ],
  },
];
