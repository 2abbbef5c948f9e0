// Before the router, so that storage is read and requests are under way while it loads.
import './start-up';
import './router-root';
