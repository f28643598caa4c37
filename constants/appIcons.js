export const DEFAULT_ICON_NAME = 'Default';

/** `name` is the stored setting and, except for the default, the native alternate icon's name. */
export const APP_ICONS = [
  {
    name: DEFAULT_ICON_NAME,
    label: 'Classic',
    preview: require('../assets/icons/preview/Default.png'),
  },
  { name: 'Daylight', label: 'Daylight', preview: require('../assets/icons/preview/Daylight.png') },
  { name: 'Indigo', label: 'Indigo', preview: require('../assets/icons/preview/Indigo.png') },
  { name: 'Lagoon', label: 'Lagoon', preview: require('../assets/icons/preview/Lagoon.png') },
];
