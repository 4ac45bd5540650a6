// Runs before each app test file.
import { configure } from '@testing-library/react-native';

import { i18n } from '../i18n';

// `findBy` and `waitFor` default to 1 s, which a busy machine exceeds.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => i18n.changeLanguage('en'));
