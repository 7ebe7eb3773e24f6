import { createPhoneServices } from '../../src/adapters/phoneServices';
import { registerApp } from '../../src/registerApp';
import { FakeAiService } from '../fakes/FakeAiService';
import { FakePurchaseService } from '../fakes/FakePurchaseService';

registerApp({
  ...createPhoneServices(),
  ai: new FakeAiService(),
  purchases: new FakePurchaseService(),
});
