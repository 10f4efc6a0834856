import {
  FEEDBACK_STATUSES,
  FEEDBACK_TYPES,
  isValidEmail,
  isValidMessage,
  LANGUAGES,
  MAX_EMAIL_LENGTH,
  MAX_ID_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_MESSAGE_LENGTH,
  MIN_MESSAGE_LENGTH,
  type FeedbackReceipt,
  type FeedbackStatus,
  type FeedbackSubmission,
  type FeedbackType,
  type Language,
} from '@badator/contract';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import {
  ArrayMaxSize,
  IsBoolean,
  IsIn,
  IsOptional,
  IsUUID,
  Length,
  MaxLength,
  ValidateIf,
} from 'class-validator';
import { IsTextThat } from '../../common/validation.js';
import { MAX_RECIPIENTS } from '../../config/owner-file.js';

const isBlankOrEmail = (text: string): boolean =>
  text.trim() === '' || isValidEmail(text.trim());

export class FeedbackDto implements FeedbackSubmission {
  @ApiProperty({
    format: 'uuid',
    description: 'Sending the same id again stores nothing new.',
  })
  @IsUUID('loose')
  id!: string;

  @ApiProperty({ enum: FEEDBACK_TYPES })
  @IsIn(FEEDBACK_TYPES)
  type!: FeedbackType;

  @ApiProperty({ minLength: MIN_MESSAGE_LENGTH, maxLength: MAX_MESSAGE_LENGTH })
  @IsTextThat(
    isValidMessage,
    `must be ${MIN_MESSAGE_LENGTH} to ${MAX_MESSAGE_LENGTH} characters`,
  )
  message!: string;

  @ApiPropertyOptional({ maxLength: MAX_ID_LENGTH })
  @IsOptional()
  @MaxLength(MAX_ID_LENGTH)
  lineId?: string;

  @ApiPropertyOptional({ maxLength: MAX_ID_LENGTH })
  @IsOptional()
  @MaxLength(MAX_ID_LENGTH)
  stopId?: string;

  @ApiPropertyOptional({
    maxLength: MAX_EMAIL_LENGTH,
    description: 'Checked and stored only with consent.',
  })
  @ValidateIf(({ consent }: FeedbackDto) => consent)
  @IsOptional()
  @IsTextThat(isBlankOrEmail, 'must be an e-mail address')
  replyEmail?: string;

  @ApiProperty()
  @IsBoolean()
  consent!: boolean;

  @ApiPropertyOptional({
    type: [String],
    maxItems: MAX_RECIPIENTS,
    description: 'The recipients that the form named when consent was ticked.',
  })
  @IsOptional()
  @MaxLength(MAX_LABEL_LENGTH, { each: true })
  @ArrayMaxSize(MAX_RECIPIENTS)
  consentedRecipients?: string[];

  @ApiProperty({ enum: LANGUAGES })
  @IsIn(LANGUAGES)
  language!: Language;

  @ApiProperty({ maxLength: MAX_ID_LENGTH })
  @Length(1, MAX_ID_LENGTH)
  installId!: string;

  @ApiProperty({ maxLength: MAX_ID_LENGTH })
  @Length(1, MAX_ID_LENGTH)
  appVersion!: string;
}

export class FeedbackReceiptDto implements FeedbackReceipt {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'date-time' })
  createdAt!: string;

  @ApiProperty({ enum: FEEDBACK_STATUSES })
  status!: FeedbackStatus;
}
