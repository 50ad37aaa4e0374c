// Both languages group digits with commas.
const numberFormat = new Intl.NumberFormat('en');

export const formatNumber = (value) => numberFormat.format(value);
