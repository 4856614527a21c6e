import { sendLike } from '../support/api';
import { expect, test } from '../support/fixtures';
import { submitMessage } from '../support/input';
import { getControl, getMessageList, getProfileCards } from '../support/locators';
import { completeOnboarding, signInWithPhone } from '../support/signUp';

const SPANISH_MEMBER = {
  name: 'Álvaro',
  language: 'es',
  country: 'ES',
  timezoneId: 'Europe/Madrid',
  distanceText: 'Llamadas los domingos y un billete cada primavera.',
};
const JAPANESE_MEMBER = {
  name: 'さくら',
  language: 'ja',
  country: 'JP',
  timezoneId: 'Asia/Tokyo',
  gender: 'woman',
  interestedIn: 'man',
  photoPrefix: 'aoi-jp-woman',
  distanceText: '毎晩おやすみを言いたいです。',
};
const EGYPTIAN_MEMBER = {
  name: 'كريم',
  language: 'ar',
  country: 'EG',
  timezoneId: 'Africa/Cairo',
  distanceText: 'مكالمة كل مساء وزيارة كل ربيع.',
};

/** Signs `member` up on a new device, and returns its page on Preferences. */
const signUpMember = async ({ openApp, createPhone }, member) => {
  const { language, country, timezoneId } = member;
  const page = await openApp(null, { locale: `${language}-${country}`, timezoneId });
  await signInWithPhone(page, createPhone(country), language);
  await completeOnboarding(page, member);
  return page;
};

const saveOnlyCountry = async (page, countryName, language) => {
  await getControl(page, 'button', 'preferences.clearAll', language).click();
  await page.getByRole('searchbox').fill(countryName);
  await page.getByRole('checkbox', { name: countryName }).click();
  await getControl(page, 'button', 'preferences.save', language).click();
};

/** Passes on the members who rank above `name`. */
const advanceToCard = async (page, name, language) => {
  const topCard = getProfileCards(page, '', language);
  while (!(await topCard.getAttribute('aria-label')).includes(name)) {
    await getControl(page, 'button', 'feed.pass', language).click();
  }
};

test('new members in Spain and Japan match and chat in their own languages', async ({
  openApp,
  createPhone,
}) => {
  const [spanishPage, japanesePage] = await Promise.all(
    [SPANISH_MEMBER, JAPANESE_MEMBER].map((member) =>
      signUpMember({ openApp, createPhone }, member),
    ),
  );
  await saveOnlyCountry(spanishPage, 'Japón', 'es');
  await saveOnlyCountry(japanesePage, 'スペイン', 'ja');

  await advanceToCard(spanishPage, JAPANESE_MEMBER.name, 'es');
  await expect(spanishPage.getByText(`[es] ${JAPANESE_MEMBER.distanceText}`)).toBeVisible();
  await getControl(spanishPage, 'button', 'feed.like', 'es').click();
  await advanceToCard(japanesePage, SPANISH_MEMBER.name, 'ja');
  await expect(japanesePage.getByText(`[ja] ${SPANISH_MEMBER.distanceText}`)).toBeVisible();
  await getControl(japanesePage, 'button', 'feed.like', 'ja').click();

  await getControl(spanishPage, 'button', 'match.sayHello', 'es').click();
  await getControl(japanesePage, 'button', 'match.sayHello', 'ja').click();
  await submitMessage(spanishPage, '¿Ves la luna?', 'es');
  await expect(getMessageList(japanesePage).getByText('[ja] ¿Ves la luna?')).toBeVisible();
  await submitMessage(japanesePage, '月がきれいですね', 'ja');
  await expect(getMessageList(spanishPage).getByText('[es] 月がきれいですね')).toBeVisible();
});

test('a new member signs up, matches and chats in Arabic, right to left', async ({
  createMember,
  openApp,
  createPhone,
}) => {
  const partner = await createMember('yuki', { name: 'Sakura' });
  const page = await signUpMember({ openApp, createPhone }, EGYPTIAN_MEMBER);
  await saveOnlyCountry(page, 'اليابان', 'ar');
  const { items: profiles } = await partner.callApi('GET /feed');
  await sendLike(partner, { id: profiles[0].userId }, { comment: 'はじめまして' });

  await advanceToCard(page, partner.name, 'ar');
  await getControl(page, 'button', 'feed.like', 'ar').click();
  await getControl(page, 'button', 'match.sayHello', 'ar').click();
  await submitMessage(page, 'مساء الخير', 'ar');

  const messageList = getMessageList(page);
  const incomingBox = await messageList.getByText('[ar] はじめまして').boundingBox();
  const outgoingBox = await messageList.getByText('مساء الخير').boundingBox();
  const backBox = await getControl(page, 'button', 'common.back', 'ar').boundingBox();
  expect(outgoingBox.x).toBeLessThan(incomingBox.x);
  expect(backBox.x).toBeGreaterThan(page.viewportSize().width / 2);
  await expect
    .poll(async () => JSON.stringify(await partner.callApi('GET /matches')))
    .toContain('[ja] مساء الخير');
});
