import { createI18n } from '../../src/locales/createI18n';
import { LANGUAGES } from '../../src/model/settings';
import { PARAGRAPH_ICONS } from '../../src/screens/help/paragraphIcons';

test.each(LANGUAGES)('each Help topic in %s has one paragraph per icon', language => {
  const { t } = createI18n(language);
  const mismatches = Object.entries(PARAGRAPH_ICONS).filter(
    ([name, icons]) => t(`help:${name}.body`).split('\n').length !== icons.length,
  );
  expect(mismatches).toEqual([]);
});
