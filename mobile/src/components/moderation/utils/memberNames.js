/** @typedef {import('../../../api/generated/schema').ModeratedMember} ModeratedMember */

/** @param {ModeratedMember} member */
export const formatMemberName = ({ name }, t) => name || t('moderation.unnamedMember');

/** @param {ModeratedMember} member */
export const formatMemberTitle = (member, t) => {
  const name = formatMemberName(member, t);
  return member.age === null ? name : t('common.nameAndAge', { name, age: member.age });
};
