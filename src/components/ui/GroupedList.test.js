import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { renderInApp } from '../../testing';
import { GroupedList } from './GroupedList';
import { ListItem } from './ListItem';

const buildItems = count => Array.from({ length: count }, (_, index) => ({ id: `Item ${index}` }));

const buildPaging = overrides => ({ hasNextPage: true, fetchNextPage: jest.fn(), ...overrides });

const renderList = props =>
  renderInApp(
    <GroupedList
      sections={[{ key: 'all', data: buildItems(2) }]}
      renderItem={({ item }) => <ListItem title={item.id} />}
      {...props}
    />,
  );

const scrollToEnd = () => fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');

it('omits the title of an empty section', async () => {
  await renderList({ sections: [{ key: 'past', title: 'Past', data: [] }] });

  expect(screen.queryByText('Past')).not.toBeOnTheScreen();
});

it('renders only the first rows of a long list', async () => {
  await renderList({ sections: [{ key: 'all', data: buildItems(1000) }] });

  expect(screen.getAllByText(/^Item/).length).toBeLessThan(50);
});

it('fetches the next page at the end of the list', async () => {
  const paging = buildPaging();
  await renderList({ paging });

  scrollToEnd();

  expect(paging.fetchNextPage).toHaveBeenCalledTimes(1);
});

it.each(['isFetchingNextPage', 'isFetchNextPageError'])(
  'fetches no page while %s',
  async flagName => {
    const paging = buildPaging({ [flagName]: true });
    await renderList({ paging });

    scrollToEnd();

    expect(paging.fetchNextPage).not.toHaveBeenCalled();
  },
);

it('fetches a failed page again on Retry', async () => {
  const paging = buildPaging({ isFetchNextPageError: true });
  await renderList({ paging });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(paging.fetchNextPage).toHaveBeenCalledTimes(1);
});
