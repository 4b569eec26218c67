/** The OCI fields of each product. The last three show a price unit, a missing price and a foreign currency. */
export const PRODUCTS = [
  {
    DESCRIPTION: "Chef's knife, 24 cm",
    LONGTEXT: 'Forged stainless steel with a riveted handle. Dishwasher safe.',
    VENDORMAT: 'KN-2400',
    UNIT: 'PCE',
    PRICE: '48.90',
  },
  {
    DESCRIPTION: 'Crème brûlée dish, 12 cm',
    LONGTEXT: 'Ovenproof porcelain, carton of 12.',
    VENDORMAT: 'PO-1120',
    UNIT: 'CT',
    PRICE: '31.20',
  },
  { DESCRIPTION: 'Gastronorm pan 1/1, 65 mm', VENDORMAT: 'GN-1165', UNIT: 'ST', PRICE: '16.18' },
  {
    DESCRIPTION: 'Cocktail napkins, white',
    VENDORMAT: 'NA-2424',
    UNIT: 'PCE',
    PRICE: '12.50',
    PRICEUNIT: '1000',
  },
  { DESCRIPTION: 'Combi steamer, 10 trays', VENDORMAT: 'CS-1011', UNIT: 'PCE' },
  { DESCRIPTION: 'Raclette grill', VENDORMAT: 'RG-0800', UNIT: 'PCE', PRICE: '189.00', CURRENCY: 'CHF' },
].map((product) => ({ CURRENCY: 'EUR', TAX: '19', ...product }));
