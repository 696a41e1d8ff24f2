import bell from './bell.png';
import bellUnreadDark from './bell-unread-dark.png';
import bellUnreadLight from './bell-unread-light.png';
import chartNoAxesColumn from './chart-no-axes-column.png';
import chefHat from './chef-hat.png';
import chevronLeft from './chevron-left.png';
import circlePlus from './circle-plus.png';
import compass from './compass.png';
import ellipsis from './ellipsis.png';
import messageCircle from './message-circle.png';
import messageCircleUnreadDark from './message-circle-unread-dark.png';
import messageCircleUnreadLight from './message-circle-unread-light.png';
import share from './share.png';
import swords from './swords.png';
import trophy from './trophy.png';
import x from './x.png';

/** Lucide icons for the native bars, rendered by `npm run codegen:icons`. */
export const barIcons = {
    bell,
    chartNoAxesColumn,
    chefHat,
    chevronLeft,
    circlePlus,
    compass,
    ellipsis,
    messageCircle,
    share,
    swords,
    trophy,
    x,
};

/** Two-color icons with a dot, by color scheme. The bars must not tint them. */
export const unreadBarIcons = {
    light: {bell: bellUnreadLight, messageCircle: messageCircleUnreadLight},
    dark: {bell: bellUnreadDark, messageCircle: messageCircleUnreadDark},
};
