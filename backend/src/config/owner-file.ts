import 'reflect-metadata';
import {
  inLanguage,
  LANGUAGES,
  MAX_LABEL_LENGTH,
  SHARED_DATA,
  type PrivacyStatement,
  type Recipient,
  type SharedDatum,
  type Translated,
} from '@badator/contract';
import { plainToInstance, Transform, Type } from 'class-transformer';
import {
  ArrayMaxSize,
  ArrayNotEmpty,
  ArrayUnique,
  IsArray,
  IsIn,
  IsInt,
  isObject,
  IsObject,
  IsOptional,
  IsString,
  Matches,
  Max,
  MaxLength,
  Min,
  ValidateNested,
  validateSync,
} from 'class-validator';
import { readFile } from 'node:fs/promises';
import { InputError, reasonOf } from '../common/errors.js';
import { IsTextThat, listProblems } from '../common/validation.js';
import { YamlFile } from '../common/yaml-file.js';
import { listOf } from './setting-rules.js';

export const MAX_RECIPIENTS = 100;
const MAX_RETENTION_DAYS = 36_500;

const IsText = (): PropertyDecorator =>
  IsTextThat((text) => text.trim() !== '', 'must be given, as text');

/** Values are read as typed, so that a phone number stays text. These spell "nothing". */
const unlessBlank = (value: unknown): unknown =>
  typeof value === 'string' && /^(|~|null)$/i.test(value) ? undefined : value;

class Purpose implements Translated {
  @IsText() es!: string;
  @IsText() eu!: string;
  @IsText() en!: string;
}

/** One text serves every language, and a missing one falls back as a notice's does. */
const toPurpose = (value: unknown): unknown => {
  const texts = typeof value === 'string' ? { es: value } : value;
  if (!isObject(texts)) return texts;
  const given = Object.fromEntries(
    Object.entries(texts).filter(([, text]) => typeof text === 'string'),
  );
  const filled = LANGUAGES.map((code) => [code, inLanguage(given, code)]);
  return plainToInstance(Purpose, { ...texts, ...Object.fromEntries(filled) });
};

export class OwnerRecipient implements Recipient {
  @MaxLength(MAX_LABEL_LENGTH)
  @IsText()
  name!: string;

  @IsIn(SHARED_DATA, { each: true })
  @ArrayNotEmpty()
  @Transform(({ value }) => listOf(String(value ?? '').toLowerCase()))
  receives!: SharedDatum[];

  @ValidateNested()
  @IsObject({ message: '$property must be given, as text or by language' })
  @Transform(({ obj }) => toPurpose(obj.purpose))
  purpose!: Purpose;

  /** The age key that this recipient's exports are encrypted to. */
  @IsOptional()
  @Matches(/^age1[a-z\d]{58,}$/, {
    message: '$property must be an age public key, which starts with age1',
  })
  @Transform(({ value }) => unlessBlank(value))
  publicKey?: string;
}

/** What `OWNER_FILE` holds, and its injection token. */
export class Owner implements PrivacyStatement {
  @IsText()
  network!: string;

  @IsText()
  controller!: string;

  @IsText()
  contact!: string;

  @IsOptional()
  @IsText()
  @Transform(({ value }) => unlessBlank(value))
  authority?: string;

  @IsString()
  @Transform(({ value }) => unlessBlank(value) ?? '')
  dataCredit: string = '';

  @Max(MAX_RETENTION_DAYS)
  @Min(1)
  @IsInt({ message: '$property must be the number of days feedback is kept' })
  @Transform(({ value }) => Number(String(value)))
  retentionDays!: number;

  @ValidateNested()
  @ArrayUnique((recipient?: OwnerRecipient) => recipient?.name, {
    message: '$property must each have a name of their own',
  })
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_RECIPIENTS)
  @IsArray()
  @Transform(({ value }) => unlessBlank(value) ?? [])
  @Type(() => OwnerRecipient)
  recipients: OwnerRecipient[] = [];
}

const parseOwner = (file: YamlFile): Owner => {
  if (!isObject(file.content)) {
    throw new Error(file.describe([], 'expected fields such as "network: …"'));
  }
  const owner = plainToInstance(Owner, file.content);
  // A misspelt "recipients" must not pass for "we share with nobody".
  const problems = listProblems(
    validateSync(owner, { whitelist: true, forbidNonWhitelisted: true }),
  ).map(({ path, message }) => file.describe(path, message));
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return owner;
};

export const readOwnerFile = async (path: string): Promise<Owner> => {
  try {
    return parseOwner(new YamlFile(path, await readFile(path)));
  } catch (error) {
    throw new InputError(`OWNER_FILE cannot be used:\n${reasonOf(error)}`);
  }
};
