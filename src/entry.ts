// Imported before the router, so that storage reads and requests are under way while the router loads.
import './start-up';
import './router-root';
