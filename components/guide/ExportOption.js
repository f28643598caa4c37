import OptionRow from './OptionRow';

const EXPORT_OPTIONS = {
  information: { label: 'Customize information', value: 'Followers and following' },
  dateRange: { label: 'Date range', value: 'All time' },
  format: { label: 'Format', value: 'JSON' },
};

/** One of the three choices on Instagram's export form, set correctly. */
export default function ExportOption({ name }) {
  return <OptionRow {...EXPORT_OPTIONS[name]} trailingIcon="checkmark-circle" isHighlighted />;
}
