import { account } from './account';
import { addresses } from './addresses';
import { admin } from './admin';
import { alerts } from './alerts';
import { applications } from './applications';
import { basket } from './basket';
import { board } from './board';
import { cash } from './cash';
import { checkout } from './checkout';
import { common } from './common';
import { courier } from './courier';
import { delivery } from './delivery';
import { discovery } from './discovery';
import { errors } from './errors';
import { location } from './location';
import { menuEditor } from './menuEditor';
import { myRestaurant } from './myRestaurant';
import { orderHistory } from './orderHistory';
import { orders } from './orders';
import { reorder } from './reorder';
import { restaurant } from './restaurant';
import { settings } from './settings';
import { shell } from './shell';
import { signIn } from './signIn';
import { team } from './team';
import { tracking } from './tracking';

export const ar = {
  account,
  addresses,
  admin,
  alerts,
  applications,
  basket,
  board,
  cash,
  checkout,
  common,
  courier,
  delivery,
  discovery,
  errors,
  location,
  menuEditor,
  myRestaurant,
  orderHistory,
  orders,
  reorder,
  restaurant,
  settings,
  shell,
  signIn,
  team,
  tracking,
};
