import type {IconName} from '@components/AppIcon';
import type {RouteDefinition} from '@core/api/defineRoute';
import translate from '@locales/translate';
import {APP_SCREENS} from './screens';

export type Section = {
  screen: keyof typeof APP_SCREENS;
  label: string;
  icon: IconName;
  access: RouteDefinition['access'];
};

export const SECTIONS: readonly Section[] = [
  {
    screen: 'Today',
    label: translate('navigation.today'),
    icon: 'calendar-today',
    access: 'member',
  },
  {
    screen: 'Schedule',
    label: translate('navigation.schedule'),
    icon: 'view-column',
    access: 'admin',
  },
  {
    screen: 'CheckIn',
    label: translate('journey.checkIn'),
    icon: 'account-clock-outline',
    access: 'admin',
  },
  {
    screen: 'Patients',
    label: translate('navigation.patients'),
    icon: 'message-text-outline',
    access: 'admin',
  },
  {
    screen: 'Staff',
    label: translate('navigation.staff'),
    icon: 'account-group-outline',
    access: 'admin',
  },
  {
    screen: 'Templates',
    label: translate('navigation.templates'),
    icon: 'clipboard-list-outline',
    access: 'surgeon',
  },
  {
    screen: 'Analytics',
    label: translate('navigation.analytics'),
    icon: 'chart-bar',
    access: 'surgeon',
  },
  {
    screen: 'Benchmarks',
    label: translate('navigation.benchmarks'),
    icon: 'scale-balance',
    access: 'surgeon',
  },
  {
    screen: 'Settings',
    label: translate('navigation.settings'),
    icon: 'cog-outline',
    access: 'member',
  },
];

export function getSectionRouteName({screen}: Pick<Section, 'screen'>): string {
  return `${screen}Section`;
}

export type SectionBarProps = Readonly<{
  sections: readonly Section[];
  activeIndex: number;
  onSelect(section: Section): void;
}>;
