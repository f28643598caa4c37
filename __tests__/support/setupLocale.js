// Replaces the machine's default locale and time zone. The zone is 8 hours behind UTC in winter,
// so a date that is formatted in the wrong zone differs by a day.
const LOCALE = 'en-US';
const TIME_ZONE = 'America/Los_Angeles';

Intl.NumberFormat = class extends Intl.NumberFormat {
  constructor(locales = LOCALE, options) {
    super(locales, options);
  }
};

Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locales = LOCALE, options) {
    super(locales, { timeZone: TIME_ZONE, ...options });
  }
};
