import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { choosing, stepOf, stepsIn } from '@/core/courses/courses';
import { stepAhead } from '@/core/courses/passes';
import { builtIn } from '@/core/exercises';
import { runSettingsOf } from '@/core/kinds';
import { COURSE_NAMES, type CourseName } from '@/core/settings';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';
import { layout, space, THUMB } from '@/theme/look';

import { COURSE_ICONS } from './exerciseIcons';
import { Tile } from './Tile';
import { useCourseRecord } from './useCourseRecord';

/** Asks for a course, until the operator has chosen one or closed the card. */
export function NewcomerCard(): ReactElement {
  const { settings, change } = useSettings();
  const { counts } = useCourseRecord();

  function choose(course: CourseName): void {
    const { id } = stepAhead(course, counts) ?? stepsIn(course)[0]!;
    change(choosing(builtIn(id), settings));
  }
  const keepSetup = (): void =>
    change({ course: stepOf(runSettingsOf(settings))?.course ?? 'callsigns' });

  return (
    <Card style={[cardStyles.neon, styles.card]}>
      <View style={styles.head}>
        <Words as="heading" role="heading" aria-level={2} style={layout.fill}>
          {t('courses.ask')}
        </Words>
        <Tap
          aria-label={t('courses.notNow')}
          onPress={keepSetup}
          style={[layout.centre, styles.close]}
        >
          <Icon name="close" tone="muted" size={20} />
        </Tap>
      </View>
      <View style={layout.wrap}>
        {COURSE_NAMES.map((course) => (
          <Tile
            key={course}
            icon={COURSE_ICONS[course]}
            label={t(`courses.of.${course}.name`)}
            onPress={() => choose(course)}
            testID={`course-${course}`}
            lit
          />
        ))}
      </View>
      <Words as="small" tone="secondary">
        {t('courses.headphones')}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space(2), paddingBottom: space(3), gap: space(2) },
  head: { flexDirection: 'row', alignItems: 'center' },
  close: { width: THUMB, marginRight: -space(3) },
});
