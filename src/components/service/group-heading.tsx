import { StyleSheet } from 'react-native';
import { HeadingBand } from '@/components/lines/heading-band';
import { useFormatters } from '@/components/providers/app-context';
import { useAge } from '@/components/tables/use-age';
import type { CourseGroup, LineGroup } from '@/domain/service/line-groups';
import type { Receipt } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { CardSegment } from '@/ui/card-segment';
import { spacing } from '@/ui/tokens';
import { getCourseName } from './course-name';
import { useCourseAction } from './use-course-action';

type HeadingProps<Group> = {
  receipt: Pick<Receipt, 'id' | 'tableId'>;
  group: Group;
  /** False for a receipt that is no longer open, which has no Fire or Served. */
  isActive: boolean;
};

function CourseHeading({ receipt, group, isActive }: HeadingProps<CourseGroup>) {
  const t = useTranslate();
  const { button, sheet } = useCourseAction(receipt, group);
  const age = useAge(group.timestamp);
  return (
    <HeadingBand
      title={getCourseName(t, group)}
      detail={t(`service.statuses.${group.status}`, { age: age?.long })}
      detailColor={group.status === 'ready' ? 'primary' : 'textSecondary'}
    >
      {isActive && button && <Button isDense style={styles.button} {...button} />}
      {sheet}
    </HeadingBand>
  );
}

type GroupHeadingProps = HeadingProps<LineGroup> & { isFirst: boolean; isOnlyGroup: boolean };

/** The card row above the lines of `group`. A course has its kitchen status and its action. */
export function GroupHeading({ group, isFirst, isOnlyGroup, ...props }: GroupHeadingProps) {
  const t = useTranslate();
  const { formatTime } = useFormatters();
  return (
    <CardSegment isJoined isFirst={isFirst} isLast={false} background="background">
      {group.type === 'course' ? (
        // A press that began on Fire must not end on Served, and a recycled row keeps no sheet.
        <CourseHeading key={`${props.receipt.id} ${group.id}`} group={group} {...props} />
      ) : (
        <HeadingBand
          title={t(
            group.type === 'other' && isOnlyGroup ? 'order.sections.sent' : `service.${group.type}`,
          )}
          detail={formatTime(Date.parse(group.timestamp))}
        />
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: spacing.xs } });
