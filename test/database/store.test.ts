import { createTestSqlDriver } from '../support/testSqlDriver';
import { defineStoreTests } from './contract';

defineStoreTests(createTestSqlDriver);
