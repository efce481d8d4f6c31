import './fastRefresh';
import './start';
