import { createAlarmService, type AlarmService } from './alarm.service';
import { createBackupService, type BackupService } from './backup.service';
import { createExportService, type ExportService } from './export.service';
import { createMeasurementService, type MeasurementService } from './measurement.service';
import { createPromptService, type PromptService } from './prompt.service';
import { createSchedulerService, type SchedulerService } from './scheduler.service';
import type { ServiceContext } from './serviceContext';
import { createTrendService, type TrendService } from './trend.service';

export interface Services extends Omit<ServiceContext, 'connection'> {
  alarms: AlarmService;
  backups: BackupService;
  exporter: ExportService;
  measurements: MeasurementService;
  prompts: PromptService;
  scheduler: SchedulerService;
  trends: TrendService;
}

export function createServices(context: ServiceContext): Services {
  const scheduler = createSchedulerService(context);
  return {
    adapters: context.adapters,
    dataChanges: context.dataChanges,
    settings: context.settings,
    alarms: createAlarmService(context, scheduler),
    backups: createBackupService(context, scheduler),
    exporter: createExportService(context),
    measurements: createMeasurementService(context),
    prompts: createPromptService(context, scheduler),
    scheduler,
    trends: createTrendService(context),
  };
}
