import { screen, within } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const getHeading = (name) => screen.getByRole('heading', { name });

export const queryWelcome = () => screen.queryByText('See who doesn’t follow you back');
export const queryPaywall = () => screen.queryByRole('heading', { name: 'Bothways Premium' });

/** Returns the count that leads Results. */
export function getNonFollowerCount() {
  const heading = screen.getByLabelText(/^[\d,]+ (don’t|doesn’t) follow you back$/);
  return Number(heading.props['aria-label'].replace(/\D/g, ''));
}

/** Returns the label of each row of History, from top to bottom. */
export function getHistoryLabels() {
  return screen
    .getAllByLabelText(/ not following back, /)
    .map((row) => row.props.accessibilityLabel);
}

// FlashList recycles its cells, so their order in the tree is not their order on the screen.
const getCellIndex = (element) => element.props.index ?? getCellIndex(element.parent);

/** Returns the names in the mounted rows of the visible list, from top to bottom. */
export function getListedNames() {
  return screen
    .queryAllByTestId('account-name')
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map((name) => name.props.children);
}

export function getAccountRow(name) {
  return screen.getAllByTestId('account-row').find((row) => within(row).queryByText(name));
}

/**
 * Returns every text and every string prop, labels included, under `element`. Covered screens
 * and elements hidden from screen readers count too.
 */
function getRenderedStrings(element = screen.root) {
  return element
    .findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) => Object.values(props).flat())
    .filter((value) => typeof value === 'string');
}

/** Returns those of `usernames` that occur anywhere under `element`. */
export function findRenderedUsernames(usernames, element) {
  const renderedText = getRenderedStrings(element).join('\n');
  return usernames.filter((username) => renderedText.includes(username));
}

/** Returns the value of each bar of the chart, from left to right. */
export function getChartValues() {
  return screen.UNSAFE_getByType(BarChart).props.data.map(({ value }) => value);
}
