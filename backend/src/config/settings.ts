import 'reflect-metadata';
import { plainToInstance, Type } from 'class-transformer';
import {
  IsDefined,
  IsIn,
  IsInt,
  IsOptional,
  Matches,
  Max,
  Min,
  ValidateIf,
  validateSync,
} from 'class-validator';
import { existsSync } from 'node:fs';
import { InputError } from '../common/errors.js';
import { isRemote } from '../common/source.js';
import { IsTextThat, listProblems } from '../common/validation.js';
import {
  isFingerprintList,
  isProxyList,
  isPublicUrl,
  isSource,
} from './setting-rules.js';

const STOP_CODE_FIELDS = ['stop_code', 'stop_id'] as const;

const IsSet = (hint = ''): PropertyDecorator =>
  IsDefined({ message: `$property is not set${hint}` });

const IsFile = (): PropertyDecorator =>
  IsTextThat(existsSync, 'must be the path of a file that exists');

const IsSource = (): PropertyDecorator =>
  IsTextThat(
    isSource,
    'must be a path, or an https URL with no user name (http only on loopback)',
  );

const TLS_HINT =
  ': give TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a TLS proxy';

const servesTls = (settings: Settings): boolean =>
  !settings.TRUST_PROXY ||
  Boolean(settings.TLS_CERT_FILE ?? settings.TLS_KEY_FILE);

/** The environment variables, and their injection token. */
export class Settings {
  @IsSet()
  @Matches(/^postgres(ql)?:\/\//i, {
    message: '$property must start with postgresql://',
  })
  DATABASE_URL!: string;

  @IsOptional()
  HOST: string = '0.0.0.0';

  @Max(65535)
  @Min(0)
  @IsInt()
  @Type(() => Number)
  PORT: number = 8443;

  @ValidateIf(servesTls)
  @IsSet(TLS_HINT)
  @IsFile()
  TLS_CERT_FILE?: string;

  @ValidateIf(servesTls)
  @IsSet(TLS_HINT)
  @IsFile()
  TLS_KEY_FILE?: string;

  @IsOptional()
  @IsTextThat(
    isProxyList,
    'must list IP addresses or ranges such as 10.0.0.0/8',
  )
  TRUST_PROXY?: string;

  @IsOptional()
  @IsTextThat(isPublicUrl, 'must be an https URL with no query')
  PUBLIC_URL?: string;

  @IsOptional()
  @Matches(/^[A-Z\d]+(\.[\w-]+)*$/, {
    message: '$property must be the team id, a dot and the bundle id',
  })
  IOS_APP_ID?: string;

  @IsOptional()
  @IsTextThat(isFingerprintList, 'must list SHA-256 fingerprints in hex')
  ANDROID_CERT_SHA256?: string;

  @IsOptional()
  @IsIn(STOP_CODE_FIELDS)
  STOP_CODE_FIELD?: (typeof STOP_CODE_FIELDS)[number];

  @IsSet()
  @IsTextThat(
    (source) => isRemote(source) || existsSync(source),
    'names no file or folder that exists',
  )
  @IsSource()
  GTFS_SOURCE!: string;

  @IsOptional()
  @IsSource()
  TRIP_UPDATES_SOURCE?: string;

  @IsOptional()
  @IsSource()
  ALERTS_SOURCE?: string;

  @Max(86_400)
  @Min(1)
  @IsInt()
  @Type(() => Number)
  REALTIME_POLL_SECONDS: number = 20;

  @IsOptional()
  @IsFile()
  TOWNS_FILE?: string;

  @IsOptional()
  @IsFile()
  ADDRESSES_FILE?: string;

  @IsOptional()
  @IsFile()
  BARRIERS_FILE?: string;

  @IsOptional()
  @IsFile()
  NOTICES_FILE?: string;

  @IsSet()
  @IsFile()
  OWNER_FILE!: string;

  @Min(1)
  @IsInt()
  @Type(() => Number)
  RATE_LIMIT_PER_MINUTE: number = 600;
}

/** What reading the data files takes: no certificate, database or owner. */
export const DATA_SETTINGS = [
  'GTFS_SOURCE',
  'STOP_CODE_FIELD',
  'TOWNS_FILE',
  'ADDRESSES_FILE',
  'BARRIERS_FILE',
  'NOTICES_FILE',
  'TRIP_UPDATES_SOURCE',
  'ALERTS_SOURCE',
] as const;

export type DataSettings = Pick<Settings, (typeof DATA_SETTINGS)[number]>;

export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. */
const withoutBlanks = (env: Environment): Environment =>
  Object.fromEntries(
    Object.entries(env)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );

/** Checks every setting, or `only` some, and throws an error that names each bad one. */
export const readSettings = <Name extends keyof Settings = keyof Settings>(
  env: Environment,
  only?: readonly Name[],
): Pick<Settings, Name> => {
  const settings = plainToInstance(Settings, withoutBlanks(env));
  const errors = validateSync(settings, { whitelist: true }).filter(
    ({ property }) => only?.includes(property as Name) ?? true,
  );
  if (errors.length > 0) {
    const problems = listProblems(errors).map(({ message }) => message);
    throw new InputError(problems.join('\n'));
  }
  return settings;
};
