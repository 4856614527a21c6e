/** Returns `items` without `item` if it is present, and with `item` appended otherwise. */
const toggleItem = (items, item) =>
  items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];

export default toggleItem;
