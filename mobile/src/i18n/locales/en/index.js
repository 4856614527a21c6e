import auth from './auth.json';
import boost from './boost.json';
import calls from './calls.json';
import catalog from './catalog.json';
import chat from './chat.json';
import common from './common.json';
import errors from './errors.json';
import feed from './feed.json';
import likes from './likes.json';
import match from './match.json';
import matches from './matches.json';
import moderation from './moderation.json';
import navigation from './navigation.json';
import notices from './notices.json';
import onboarding from './onboarding.json';
import outbox from './outbox.json';
import permissions from './permissions.json';
import picks from './picks.json';
import preferences from './preferences.json';
import profile from './profile.json';
import profileForm from './profileForm.json';
import safety from './safety.json';
import settings from './settings.json';
import store from './store.json';
import time from './time.json';
import translation from './translation.json';
import verification from './verification.json';

export default {
  auth,
  boost,
  calls,
  catalog,
  chat,
  common,
  errors,
  feed,
  likes,
  match,
  matches,
  moderation,
  navigation,
  notices,
  onboarding,
  outbox,
  permissions,
  picks,
  preferences,
  profile,
  profileForm,
  safety,
  settings,
  store,
  time,
  translation,
  verification,
};
