// One test file loads all of these, because the app takes several seconds to start in each file.
import './editing/autoLayout';
import './editing/elements';
import './editing/hint';
import './editing/relationships';
import './editing/screen';
import './editing/stylus';
import './editing/tiers';
