import account from './account.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import errors from './errors.json' with { type: 'json' };
import format from './format.json' with { type: 'json' };
import groups from './groups.json' with { type: 'json' };
import guide from './guide.json' with { type: 'json' };
import home from './home.json' with { type: 'json' };
import mail from './mail.json' with { type: 'json' };
import navigation from './navigation.json' with { type: 'json' };
import pages from './pages.json' with { type: 'json' };
import results from './results.json' with { type: 'json' };
import scorecards from './scorecards.json' with { type: 'json' };
import store from './store.json' with { type: 'json' };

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
