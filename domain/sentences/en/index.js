import common from './common.js';
import invalid from './invalid.js';
import push from './push.js';

export default { common, invalid, push };
