import './nativeFakes';

import { phoneSqlDriver } from '../../src/services/phone/phoneSqlDriver';
import { defineStoreTests } from '../store/contract';

defineStoreTests(async () => phoneSqlDriver);
