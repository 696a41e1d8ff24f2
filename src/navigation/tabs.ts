import {barIcons} from '../../assets/icons';

/** The bottom tabs, from left to right. `name` is also the label. */
export const TABS = [
    {name: 'Vote', routeName: 'Vote/Vote', icon: barIcons.swords},
    {name: 'Rankings', routeName: 'Rankings/Rankings', icon: barIcons.chartNoAxesColumn},
    {name: 'Competitions', routeName: 'Competitions/Competitions', icon: barIcons.trophy},
    {name: 'Discover', routeName: 'Discover/Discover', icon: barIcons.compass},
    {name: 'Profile', routeName: 'Profile/Profile', icon: barIcons.chefHat},
] as const;

export type TabName = (typeof TABS)[number]['name'];
