import invalid from './invalid.js';
import push from './push.js';

export default { invalid, push };
