import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { useAppState, useCore, useToday } from '../../hooks/useCore';
import { getNextYearGroup } from '../../planner/schoolYear';
import { childInputSchema } from '../../planner/validation';
import { EditorScreen } from './components/EditorScreen';
import { YearGroupFields } from './components/YearGroupFields';

const formSchema = z.object({
  rows: z.array(
    childInputSchema
      .pick({ yearGroup: true, className: true })
      .extend({ childId: z.string() }),
  ),
});
type FormValues = z.infer<typeof formSchema>;

export function YearGroupsScreen() {
  const { t } = useTranslation();
  const { family, settings } = useCore();
  const today = useToday();
  const children = useAppState(state => state.children);
  const form = useForm<FormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      rows: children.map(({ id, yearGroup, className }) => ({
        childId: id,
        yearGroup,
        className,
      })),
    },
  });

  async function saveRows({ rows }: FormValues) {
    for (const { childId, ...changes } of rows) {
      await family.updateChild(childId, changes);
    }
    await settings.updateSettings({ yearGroupsConfirmedOn: today });
  }

  return (
    <EditorScreen
      title={t('family.yearGroups.title')}
      form={form}
      saveLabel={t('family.yearGroups.confirm')}
      onSave={saveRows}
    >
      <AppText colour="textSecondary">{t('family.yearGroups.intro')}</AppText>
      {children.map((child, index) => {
        const yearGroupField = `rows.${index}.yearGroup` as const;
        const nextYearGroup = getNextYearGroup(child.yearGroup ?? '');
        return (
          <Card key={child.id} role="group" aria-label={child.name}>
            <AppText role="heading" variant="subheading">
              {child.name}
            </AppText>
            <YearGroupFields
              control={form.control}
              fieldNames={{
                yearGroup: yearGroupField,
                className: `rows.${index}.className`,
              }}
            />
            {nextYearGroup !== null &&
              form.watch(yearGroupField) === child.yearGroup && (
                <Button
                  variant="tinted"
                  icon="arrow-up"
                  label={t('family.yearGroups.moveUp', {
                    yearGroup: nextYearGroup,
                  })}
                  onPress={() =>
                    form.setValue(yearGroupField, nextYearGroup, {
                      shouldDirty: true,
                    })
                  }
                />
              )}
          </Card>
        );
      })}
    </EditorScreen>
  );
}
