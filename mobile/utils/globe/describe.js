import { formatNumber } from '../format-number';
import { getName, joinDetails } from '../names';

const getCountryName = ({ nation }, language) => (language === 'am' ? nation.countryAm : nation.country);

/** Returns what a community's figure covers: "United States · metro area", or "Whole country". */
export const describeExtent = (community, { t, language }) =>
  community.isCountry
    ? t('globe.extent.country')
    : joinDetails(getCountryName(community, language), t(`globe.extent.${community.extent}`));

/** Returns who the figure counts, and how exactly. */
export const describeDefinition = ({ definition, includesRefugees, marginOfError }, { t }) =>
  [
    t(`globe.definition.${definition}`),
    includesRefugees && t('globe.includesRefugees'),
    marginOfError && t('globe.marginOfError', { margin: formatNumber(marginOfError) }),
  ]
    .filter(Boolean)
    .join(' ');

export const describeSource = ({ source }, { t, language }) =>
  t('globe.source', { name: getName(source, language) });

/** Years are Gregorian, which an Amharic reader would not assume. */
export const describeYear = ({ year }, { t }) => (year ? t('globe.year', { year }) : t('globe.undated'));
