import account from './account.json';
import common from './common.json';
import errors from './errors.json';
import format from './format.json';
import groups from './groups.json';
import guide from './guide.json';
import home from './home.json';
import mail from './mail.json';
import navigation from './navigation.json';
import pages from './pages.json';
import results from './results.json';
import scorecards from './scorecards.json';
import store from './store.json';

export const messages = {
  account,
  common,
  errors,
  format,
  groups,
  guide,
  home,
  mail,
  navigation,
  pages,
  results,
  scorecards,
  store,
};
