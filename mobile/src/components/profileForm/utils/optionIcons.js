/** The icon of each gender, looking-for and distance approach value. */
export const OPTION_ICONS = {
  woman: 'female-outline',
  man: 'male-outline',
  nonbinary: 'transgender-outline',
  relationship: 'heart-outline',
  friendship: 'people-outline',
  marriage: 'diamond-outline',
  not_sure: 'compass-outline',
  visit_often: 'calendar-outline',
  open_to_relocate: 'airplane-outline',
  take_it_slow: 'leaf-outline',
};
