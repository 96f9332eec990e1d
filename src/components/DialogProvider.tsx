import { Dialog } from 'heroui-native/dialog';
import { useToast } from 'heroui-native/toast';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Button, type ButtonVariant } from './Button';
import { IconBadge } from './Icon';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useRequiredContext } from '@/hooks/useRequiredContext';

interface DialogRequest {
  icon?: LucideIcon;
  title: string;
  message: string;
  actions: { id: string; label: string; variant: ButtonVariant }[];
  cancelLabel: string;
}

/** Resolves to the id of the chosen action, or to null if the dialog is dismissed. */
type ShowDialog = (request: DialogRequest) => Promise<string | null>;

interface OpenDialog extends DialogRequest {
  resolve: (actionId: string | null) => void;
}

const DialogContext = createContext<ShowDialog | null>(null);

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue, setQueue] = useState<OpenDialog[]>([]);
  const [dialog] = queue;
  const hideToasts = useToast().toast.hide;
  const hasLargeText = useHasLargeText();

  const showDialog: ShowDialog = useCallback(
    (request) => {
      Keyboard.dismiss();
      hideToasts('all');
      return new Promise((resolve) => setQueue((current) => [...current, { ...request, resolve }]));
    },
    [hideToasts],
  );

  function closeDialog(actionId: string | null): void {
    dialog?.resolve(actionId);
    setQueue((current) => current.filter((other) => other !== dialog));
  }

  return (
    <DialogContext value={showDialog}>
      {/* Without collapsable, a change of aria-hidden would reparent the native screens. */}
      <View className="flex-1" collapsable={false} aria-hidden={dialog !== undefined}>
        {children}
      </View>
      {dialog && (
        <Dialog isOpen onOpenChange={() => closeDialog(null)}>
          <Dialog.Portal unstable_accessibilityContainerViewIsModal>
            <Dialog.Overlay accessible={false} focusable={false} />
            <Dialog.Content isSwipeable={false} className="gap-5">
              <ScrollView className="max-h-72" contentContainerClassName="gap-2" bounces={false}>
                {dialog.icon && !hasLargeText && <IconBadge icon={dialog.icon} size={48} />}
                <Dialog.Title maxFontSizeMultiplier={1.6} className="font-bold text-xl">
                  {dialog.title}
                </Dialog.Title>
                <Dialog.Description>{dialog.message}</Dialog.Description>
              </ScrollView>
              <View className="gap-2">
                {dialog.actions.map(({ id, label, variant }) => (
                  <Button
                    key={id}
                    label={label}
                    variant={variant}
                    onPress={() => closeDialog(id)}
                  />
                ))}
                <Button
                  label={dialog.cancelLabel}
                  variant="secondary"
                  onPress={() => closeDialog(null)}
                />
              </View>
            </Dialog.Content>
          </Dialog.Portal>
        </Dialog>
      )}
    </DialogContext>
  );
}

export function useShowDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogContext');
}
