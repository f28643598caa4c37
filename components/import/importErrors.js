import { BYTES_PER_MEGABYTE } from '../../constants/importLimits';
import { formatCount } from '../../utils/format';
import DamagedFileIllustration from '../illustrations/DamagedFileIllustration';
import HtmlFileIllustration from '../illustrations/HtmlFileIllustration';
import PeopleIllustration from '../illustrations/PeopleIllustration';
import SearchIllustration from '../illustrations/SearchIllustration';
import StorageIllustration from '../illustrations/StorageIllustration';

const ERROR_DESCRIBERS = {
  HTML_EXPORT: () => ({
    illustration: HtmlFileIllustration,
    title: 'This export is HTML; request JSON in the export settings.',
    message: 'Instagram’s form starts on HTML. Create a new export and change this setting:',
    optionName: 'format',
  }),
  LISTS_NOT_FOUND: () => ({
    illustration: SearchIllustration,
    title: 'Followers and following not found',
    message: 'Choose the ZIP that Instagram gave you, or create a new export that includes:',
    optionName: 'information',
  }),
  ARCHIVE_DAMAGED: () => ({
    illustration: DamagedFileIllustration,
    title: 'File could not be opened',
    message:
      'It isn’t a ZIP, is locked with a password, or didn’t download completely. Download it again and choose it without unzipping.',
  }),
  FILE_TOO_LARGE: ({ limitBytes }) => ({
    illustration: StorageIllustration,
    title: 'This export is too large',
    message: `It’s over the ${formatCount(limitBytes / BYTES_PER_MEGABYTE)} MB limit. Create a new export with only Followers and following.`,
    optionName: 'information',
  }),
  LIST_INCOMPLETE: ({ listName }) => ({
    illustration: DamagedFileIllustration,
    title: `Part of your ${listName} list is missing`,
    message:
      'The result would be wrong without it. Download the ZIP from Instagram again and import it unchanged.',
  }),
  FORMAT_UNRECOGNIZED: ({ listName }) => ({
    illustration: DamagedFileIllustration,
    title: `Your ${listName} list could not be read`,
    message:
      'Create a new export and import it unchanged. If this happens again, Instagram may have changed its format, so check for an update to Bothways.',
  }),
  MULTIPLE_EXPORTS: () => ({
    illustration: PeopleIllustration,
    title: 'This ZIP holds more than one export',
    message: 'Import one account’s export at a time, as Instagram gave it to you.',
  }),
  PICKER_FAILED: () => ({
    illustration: DamagedFileIllustration,
    title: 'File could not be opened',
    message:
      'Your phone couldn’t hand it over. If it’s in cloud storage, download it first, and check that you have free space.',
  }),
  RELOAD_FAILED: () => ({
    illustration: StorageIllustration,
    title: 'Your results could not be shown',
    message: 'The import is saved. Close Bothways and open it again to see it.',
  }),
  STORAGE_FAILED: () => ({
    illustration: StorageIllustration,
    title: 'This import could not be saved',
    message: 'Nothing was changed. Free some space on this phone, then try again.',
  }),
};

/** Returns the ImportMessage props for a failed step of the import flow. */
export function describeImportError(result) {
  return ERROR_DESCRIBERS[result.errorCode](result);
}
