import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { PermissionNotice } from '@/components/Notice';
import { SwitchRow } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { reminders } from '@/device/reminders';
import { space } from '@/theme/tokens';
import { chooseReminder, reminderChoice } from './choice';
import { TimePicker } from './TimePicker';
import { reschedule, useNotificationAccess } from './upkeep';

async function switchReminder(reminderOn: boolean) {
  await chooseReminder({ reminderOn });
  await reschedule({ ask: reminderOn });
}

export function ReminderRow() {
  const { reminderOn, reminderTime } = reminderChoice.useValue();
  const { allowed } = useNotificationAccess();
  return (
    <View>
      <SwitchRow
        picture="🔔"
        tone="sun"
        title="Daily reminder"
        detail={reminderOn ? `At ${reminderTime}, unless you’ve already looked in` : 'Off'}
        value={reminderOn}
        onChange={switchReminder}
      />
      {reminderOn && (
        <Stack style={styles.details}>
          <TimePicker
            time={reminderTime}
            onChange={(time) => chooseReminder({ reminderTime: time })}
          />
          {!reminders && (
            <Text variant="small" colour="muted">
              Reminders arrive on your phone, through the app. It picks up this time when it next
              opens.
            </Text>
          )}
          {!allowed && (
            <PermissionNotice
              picture="🔕"
              title="Notifications are off"
              text="The reminder is a notification, so it can’t reach you until you allow them."
            >
              <Button compact label="Allow" onPress={() => reschedule({ ask: true })} />
            </PermissionNotice>
          )}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ details: { paddingBottom: space.lg } });
