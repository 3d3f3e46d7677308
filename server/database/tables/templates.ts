import type {Media} from '@core/api/schemas/media';
import type {TeamRole} from '@core/api/schemas/members';
import type {SetupItem, TemplateStep} from '@core/api/schemas/templates';
import type {Generated, JSONColumnType} from 'kysely';

export type TemplateTables = {
  templates: {
    facilityId: string;
    id: Generated<string>;
    surgeonId: string;
    version: number;
    archived: Generated<boolean>;
    updatedAt: string;
  };
  media: Omit<Media, 'mediaId'> & {
    facilityId: string;
    id: string;
    expiresAt: string | null;
  };
  templateVersions: {
    facilityId: string;
    templateId: string;
    version: number;
    name: string;
    procedureType: string;
    /** `procedureType` without letter case and spacing. */
    procedureKey: Generated<string>;
    expectedMin: number;
    requiredRoles: TeamRole[];
    steps: JSONColumnType<TemplateStep[]>;
    setupItems: JSONColumnType<SetupItem[]>;
  };
};
