import account from './account.json';
import addresses from './addresses.json';
import auth from './auth.json';
import cart from './cart.json';
import checkout from './checkout.json';
import common from './common.json';
import deletion from './deletion.json';
import errors from './errors.json';
import orders from './orders.json';
import product from './product.json';
import shop from './shop.json';
import support from './support.json';
import wallet from './wallet.json';

/** The app's words. Mail, pages, the policy, FAQ and permission prompts stay out of its bundle. */
export default {
  account,
  addresses,
  auth,
  cart,
  checkout,
  common,
  deletion,
  errors,
  orders,
  product,
  shop,
  support,
  wallet,
};
