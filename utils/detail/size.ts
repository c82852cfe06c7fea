/** The statute acre, in which the Ordnance Survey and Griffith's Valuation give areas. */
const HECTARES_IN_ACRE = 0.40468564224;

export function formatHectares(areaHa: number): string {
  return formatAmount(areaHa);
}

export function formatAcres(areaHa: number): string {
  return formatAmount(areaHa / HECTARES_IN_ACRE);
}

function formatAmount(amount: number): string {
  return amount.toLocaleString('en-IE', {
    maximumFractionDigits: amount < 1 ? 3 : amount < 1000 ? 1 : 0,
  });
}
