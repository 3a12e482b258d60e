import { Screen } from '@/components/screen/Screen';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useChosenDay } from '@/hooks/calendar/useChosenDay';
import { useMonthServices } from '@/hooks/calendar/useMonthServices';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { monthOf } from '@/lib/calendar/months';
import { DayDetails } from './DayDetails';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

export const CalendarScreen = () => {
  const membership = useActiveMembership();
  const { today } = useCommunityTime(membership.community);
  const { date, choose, turn } = useChosenDay(today);
  const month = monthOf(date);
  const services = useMonthServices(membership, month, today);

  return (
    <Screen withChips refreshable>
      <MonthHeader
        month={month}
        onTurn={turn}
        onToday={date === today ? undefined : () => choose(today)}
      />
      <MonthGrid
        chosen={date}
        today={today}
        inIsrael={membership.community.inIsrael}
        servicesByDate={services.byDate}
        onChoose={choose}
        onTurn={turn}
      />
      <DayDetails membership={membership} date={date} services={services} />
    </Screen>
  );
};
