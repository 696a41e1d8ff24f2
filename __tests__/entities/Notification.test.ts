import {getNotificationText, type Notification} from '../../src/entities/Notification';

test('formats the ranks of a rank change as the standings do', () => {
    const notification = {
        type: 'rank_change',
        dish: {title: 'Pho'},
        competition: {title: 'Soup Week'},
        rank: 1204,
        previousRank: 1310,
    } as Notification;

    expect(getNotificationText(notification)).toEqual({
        title: 'Pho climbed to #1,204',
        detail: 'From #1,310 in Soup Week',
    });
});
