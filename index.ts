import { createPhoneServices } from './src/adapters/phoneServices';
import { registerApp } from './src/registerApp';

registerApp(createPhoneServices());
