/** Steps in the feed, picks, Likes page and Store, for a member whose app language is English. */
import { expect } from './fixtures';

export const openTab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

/** The cards of the current screen, or the card of `name`. The feed exposes only its top card. */
export const getProfileCards = (page, name = '') =>
  page.getByRole('button', { name: `View profile: ${name}` });

/** Drags the top card by `distance` points to the right, and leaves the pointer pressed. */
export const dragTopCard = async (page, distance) => {
  await expect(getProfileCards(page)).toBeVisible();
  const { width, height } = page.viewportSize();
  const startX = width / 2 - distance / 2;
  await page.mouse.move(startX, height * 0.3);
  await page.mouse.down();
  await page.mouse.move(startX + distance, height * 0.3, { steps: 12 });
};

export const sendLike = (sender, recipient, fields) =>
  sender.callApi('POST /likes', { toUserId: recipient.id, ...fields });

export const getLikeCount = async (member) => (await member.callApi('GET /likes')).totalCount;
