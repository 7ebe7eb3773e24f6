import 'tsx/cjs';

import { createDevAppConfig } from '../appConfig';

export default createDevAppConfig(['web']);
