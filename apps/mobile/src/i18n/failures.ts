import { MAX_VIDEO_SECONDS, MEDIA_LIMITS, MEGABYTE } from '@tutanak/domain';
import type { FailureCode } from '../api/failure.ts';
import { bilingual } from './bilingual.ts';

const PHOTOS = MEDIA_LIMITS.photo.count;
const PHOTO_MB = MEDIA_LIMITS.photo.sizeBytes / MEGABYTE;
const VIDEO_MB = MEDIA_LIMITS.video.sizeBytes / MEGABYTE;

export const FAILURES = bilingual<{ failure: Record<FailureCode, string> }>(
  {
    failure: {
      offline: 'Bağlantı yok. İnternete bağlanınca tekrar deneyin.',
      invalid_request: 'Bilgilerden biri kabul edilmedi. Yazdıklarınızı kontrol edin.',
      unauthenticated: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
      not_allowed: 'Bu işlemi yapma yetkiniz yok.',
      not_found: 'Kayıt bulunamadı.',
      too_large: 'Gönderilen veri çok büyük.',
      rate_limited: 'Çok sık denediniz. Biraz bekleyip tekrar deneyin.',
      internal: 'Beklenmeyen bir sorun oluştu. Tekrar deneyin.',
      busy: 'Sunucu şu an yoğun. Birazdan tekrar deneyin.',
      sign_in_expired: 'Girişin süresi doldu. Yeniden giriş yapın.',
      sign_in_unavailable: 'Giriş hizmetine ulaşılamadı. Tekrar deneyin.',
      insurer_unavailable: 'Sigorta şirketine şu an ulaşılamıyor. Birazdan tekrar deneyin.',
      signature_invalid: 'İstek doğrulanamadı.',
      time_in_future: 'Kaza zamanı gelecekte olamaz. Tarih ve saati düzeltin.',
      report_quota_exceeded:
        'Bugün çok fazla tutanak başlattınız. Bu tutanak telefonunuzda duruyor; yarın tekrar deneyin.',
      join_code_taken: 'Bu kod kullanımda. Tekrar deneyin.',
      join_code_invalid:
        'Bu kodla katılınamıyor. Kodu kontrol edin ya da diğer sürücüden yenisini isteyin.',
      join_attempts_exceeded:
        'Çok fazla hatalı kod girildi. QR kodu okutun ya da daha sonra deneyin.',
      report_not_arrived: 'Diğer sürücünün telefonu henüz internete bağlanmadı',
      own_report: 'Bu sizin tutanağınız. Kodu diğer sürücü kendi telefonuna girmeli.',
      report_closed: 'Bu tutanak kapandı; artık değiştirilemez.',
      report_incomplete: 'Tutanakta hâlâ eksikler var.',
      stale_revision: 'Tutanak az önce değişti. Yeniden okuyup onaylayın.',
      not_a_draft: 'Bu tutanak artık taslak olmadığı için silinemez; geri çekebilirsiniz.',
      report_full: 'Tutanağa başka bir sürücü katılmış. Önce onu çıkarın.',
      report_signed: 'Bu, imzalanan tutanağın parçası olduğu için değiştirilemez.',
      signed_version_mismatch: 'İmzalanan metin doğrulanamadı. Destek hattını arayın.',
      not_the_signer:
        'Bu tutanak başka bir kimlik numarasıyla imzalanmış. Numara yanlış yazıldıysa imzalı PDF’i diğer sürücüden isteyin.',
      photo_limit: `Bir tutanakta iki sürücü için toplam en çok ${PHOTOS} fotoğraf olabilir.`,
      video_limit: 'Bir tutanakta yalnızca bir video olabilir.',
      media_too_large: `Dosya çok büyük. Fotoğraf en çok ${PHOTO_MB} MB, video en çok ${VIDEO_MB} MB olabilir.`,
      video_too_long: `Video en çok ${MAX_VIDEO_SECONDS} saniye olabilir.`,
      media_wrong_type: 'Bu dosya desteklenen bir fotoğraf veya video değil.',
      media_damaged: 'Dosya bozuk veya eksik. Yeniden çekin.',
      media_hash_mismatch: 'Dosya yolda bozuldu. Tekrar deneyin.',
      image_dimensions: 'Fotoğrafın boyutları kabul edilemeyecek kadar büyük.',
      upload_url_expired: 'Yüklemenin süresi doldu. Tekrar deneyin.',
      phone_full: 'Telefonunuzda yeterli yer yok. Biraz yer açıp tekrar deneyin.',
      disk_full: 'Sunucuda şu an yer yok. Dosya telefonunuzda duruyor; daha sonra tekrar deneyin.',
      query_quota_exceeded: 'Günlük sorgu sınırına ulaştınız. Yarın tekrar deneyin.',
      email_code_wrong: 'Kod yanlış. E-postadaki altı rakamı kontrol edin.',
      email_code_expired: 'Bu kod artık geçerli değil. Yeni kod isteyin.',
      email_quota_exceeded: 'Çok fazla kod istediniz. Daha sonra tekrar deneyin.',
      mail_unavailable: 'E-posta gönderilemedi. Adresi kontrol edip tekrar deneyin.',
      deletion_pending: 'Hesabınız silinmeyi bekliyor.',
    },
  },
  {
    failure: {
      offline: 'No connection. Try again when you are online.',
      invalid_request: 'One of the details was not accepted. Check what you typed.',
      unauthenticated: 'Your sign-in has ended. Sign in again.',
      not_allowed: 'You are not allowed to do this.',
      not_found: 'This could not be found.',
      too_large: 'This is too large to send.',
      rate_limited: 'That was too many tries. Wait a little and try again.',
      internal: 'Something unexpected went wrong. Try again.',
      busy: 'The server is busy. Try again in a moment.',
      sign_in_expired: 'The sign-in took too long. Sign in again.',
      sign_in_unavailable: 'The sign-in service could not be reached. Try again.',
      insurer_unavailable: 'The insurer cannot be reached right now. Try again in a moment.',
      signature_invalid: 'The request could not be verified.',
      time_in_future: 'The accident cannot be in the future. Correct the date and time.',
      report_quota_exceeded:
        'You have started too many reports today. This one is kept on your phone; try again tomorrow.',
      join_code_taken: 'That code is in use. Try again.',
      join_code_invalid:
        'This code does not open a report. Check it, or ask the other driver for a new one.',
      join_attempts_exceeded: 'Too many wrong codes. Scan the QR code, or try again later.',
      report_not_arrived: 'The other driver’s phone is not online yet',
      own_report: 'This is your own report. The other driver enters the code on their phone.',
      report_closed: 'This report is closed and can no longer be changed.',
      report_incomplete: 'Something is still missing from the report.',
      stale_revision: 'The report has just changed. Read it again, then confirm.',
      not_a_draft:
        'This report is no longer a draft, so it cannot be deleted. You can withdraw it.',
      report_full: 'Another driver has joined this report. Remove them first.',
      report_signed: 'This is part of what was signed, so it cannot be changed.',
      signed_version_mismatch: 'The signed version could not be verified. Call support.',
      not_the_signer:
        'This report was signed with another identity number. If it was mistyped, ask the other driver for the signed PDF.',
      photo_limit: `A report holds at most ${PHOTOS} photos, across both drivers.`,
      video_limit: 'A report holds only one video.',
      media_too_large: `The file is too large. A photo may be ${PHOTO_MB} MB and a video ${VIDEO_MB} MB.`,
      video_too_long: `A video may be at most ${MAX_VIDEO_SECONDS} seconds long.`,
      media_wrong_type: 'This file is not a supported photo or video.',
      media_damaged: 'The file is damaged or incomplete. Take it again.',
      media_hash_mismatch: 'The file was damaged on its way. Try again.',
      phone_full: 'Your phone is nearly full. Free some space and try again.',
      image_dimensions: 'The photo’s dimensions are too large.',
      upload_url_expired: 'The upload took too long. Try again.',
      disk_full:
        'The server has no room right now. The file is kept on your phone; try again later.',
      query_quota_exceeded: 'You have reached today’s limit of queries. Try again tomorrow.',
      email_code_wrong: 'That code is wrong. Check the six digits in the e-mail.',
      email_code_expired: 'That code is no longer valid. Ask for a new one.',
      email_quota_exceeded: 'You have asked for too many codes. Try again later.',
      mail_unavailable: 'The e-mail could not be sent. Check the address and try again.',
      deletion_pending: 'Your account is waiting to be erased.',
    },
  },
);
