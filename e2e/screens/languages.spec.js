import { createMatch, proposeCall, sendLike, sendMessages } from '../support/api';
import { getAppText } from '../support/appText';
import { expect, test } from '../support/fixtures';
import { getControl, getProfileCards } from '../support/locators';
import { openChat, openTab } from '../support/navigation';
import { captureMatch, captureScreen, captureState } from '../support/screenshots';
import { createStepAnswers, signInWithPhone, waitForStep } from '../support/signUp';

// Long words, a script without spaces, right to left, and two scripts with tall glyphs.
const GREETINGS_BY_LOCALE = {
  'de-DE': 'Siehst du heute auch den Mond?',
  'ja-JP': '今夜は月が見えますか？',
  'ar-EG': 'هل ترين القمر الليلة؟',
  'hi-IN': 'क्या आज रात चाँद दिख रहा है?',
  'th-TH': 'คืนนี้เห็นพระจันทร์ไหม',
};

for (const [locale, greeting] of Object.entries(GREETINGS_BY_LOCALE)) {
  const [language] = locale.split('-');
  const clickButton = (page, key, values) =>
    getControl(page, 'button', key, language, values).click();
  const captureLocalized = (page, name, key) =>
    captureState(page, `${language}/${name}`, getAppText(key, language));

  test(`sign-up in ${locale}`, async ({ openApp, createPhone }) => {
    const page = await openApp(null, { locale, timezoneId: 'Europe/Madrid' });
    await captureLocalized(page, 'welcome', 'auth.continueWithPhone');
    await signInWithPhone(page, createPhone(), language);

    for (const [stepKey, answerStep] of Object.entries(createStepAnswers(page, { language }))) {
      await waitForStep(page, stepKey, language);
      await answerStep?.();
      if (['birthDate', 'photos', 'distance'].includes(stepKey)) {
        await captureScreen(page, `${language}/onboarding-${stepKey}`);
      }
      await clickButton(page, stepKey === 'preview' ? 'onboarding.finish' : 'common.continue');
    }
    await captureLocalized(page, 'preferences', 'preferences.save');
  });

  test(`main screens in ${locale}`, async ({ createMember, openApp }) => {
    const member = await createMember('mateo', { language });
    await sendLike(
      await createMember('camila', { verified: true, priorityLikeBalance: 1 }),
      member,
      { priority: true },
    );
    await sendLike(await createMember('amani'), member);
    const chloe = await createMember('chloe');
    const conversationId = await createMatch(member, chloe);
    await sendMessages(member, conversationId, [greeting]);
    await proposeCall(chloe, conversationId);
    await sendMessages(chloe, conversationId, ['Oui ! On s’appelle demain ?']);
    const page = await openApp(member, { locale });
    const cards = getProfileCards(page, '', language);

    await expect(cards).toBeVisible();
    await captureScreen(page, `${language}/feed`);
    await openTab(page, 'likes', language);
    await captureLocalized(page, 'likes', 'likes.upgradeTitle');
    await clickButton(page, 'store.getPlan', { plan: getAppText('catalog.tiers.plus', language) });
    await captureLocalized(page, 'store', 'store.benefits.higherRank');
    await clickButton(page, 'common.back');
    await openTab(page, 'picks', language);
    await expect(cards).toHaveCount(2);
    await captureScreen(page, `${language}/picks`);
    await getProfileCards(page, 'Camila', language).click();
    await captureLocalized(page, 'profile-detail', 'profile.hoursTogether');
    await clickButton(page, 'feed.like');
    await captureMatch(page, `${language}/match`, language);
    await clickButton(page, 'match.keepBrowsing');
    await openTab(page, 'profile', language);
    await captureLocalized(page, 'profile-tab', 'settings.editProfile');
    await openTab(page, 'matches', language);
    await captureLocalized(page, 'matches', 'matches.newMatches');
    await openChat(page, chloe.name, language);
    await captureLocalized(page, 'chat', 'translation.showOriginal');
  });
}
