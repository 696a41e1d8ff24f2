import bell from './bell.png';
import bellUnread from './bell-unread.png';
import bookmark from './bookmark.png';
import chartNoAxesColumn from './chart-no-axes-column.png';
import chefHat from './chef-hat.png';
import chevronLeft from './chevron-left.png';
import circlePlus from './circle-plus.png';
import compass from './compass.png';
import ellipsis from './ellipsis.png';
import messageCircle from './message-circle.png';
import messageCircleUnread from './message-circle-unread.png';
import plus from './plus.png';
import settings from './settings.png';
import share from './share.png';
import swords from './swords.png';
import trophy from './trophy.png';
import x from './x.png';

/** Lucide icons for the native bars, rendered by `npm run codegen:icons`. */
export const barIcons = {
    bell,
    bellUnread,
    bookmark,
    chartNoAxesColumn,
    chefHat,
    chevronLeft,
    circlePlus,
    compass,
    ellipsis,
    messageCircle,
    messageCircleUnread,
    plus,
    settings,
    share,
    swords,
    trophy,
    x,
};
