import { privacyPath, termsPath } from '@parish/contract';
import type { ShortAddress } from '@parish/contract/office';
import { smsConsent } from '@parish/presentation';
import { QrCode } from './qr-code';
import classes from './sheet.module.css';

export interface CardProps {
  parishName: string;
  address: ShortAddress;
}

/** It scales with its width, so a poster is one card that fills the sheet. */
export function Card({ parishName, address: { url, shortName, textNumber } }: CardProps) {
  const { host } = new URL(url);
  const written = `${host}/${shortName}`;
  const nameSize = `max(3.8cqw, ${sizeToFit(parishName, 6.4, 36)})`;
  const keyword = <strong>{shortName.toUpperCase()}</strong>;
  const number = <strong>{textNumber}</strong>;

  return (
    <div className={classes.card}>
      <div className={classes.frame}>
        <svg viewBox="0 0 120 16" className={classes.ornament}>
          <path d="M0 8h46M74 8h46" strokeWidth={0.5} />
          <path d="M60 0v16M54.5 5.5h11" strokeWidth={1.5} />
        </svg>
        <p className={classes.parish} style={{ fontSize: nameSize }}>
          {parishName}
        </p>

        <div className={classes.languages}>
          <p>
            <em>Stay in touch</em>
            Scan the code for parish news and Mass changes.
          </p>
          <p lang="es">
            <em>Siga en contacto</em>
            Escanee el código y reciba avisos y cambios de Misa.
          </p>
        </div>

        <QrCode text={url} className={classes.code} />
        <p className={classes.address} style={{ fontSize: sizeToFit(written, 4.4, 28) }}>
          {written}
        </p>

        {textNumber && (
          <>
            <div style={{ fontSize: sizeToFit(shortName, 3, 19) }}>
              <p>
                Or text {keyword} to {number}
              </p>
              <p lang="es">
                O envíe {keyword} al {number}
              </p>
            </div>
            <p className={classes.smallPrint}>
              {smsConsent.en.agreement} <span lang="es">{smsConsent.es.agreement}</span>
              <br />
              {host + termsPath} · {host + privacyPath}
            </p>
          </>
        )}
      </div>
    </div>
  );
}

/** The full size, in hundredths of the card's width, holds so many letters. More are set smaller. */
function sizeToFit(text: string, fullSize: number, letters: number): string {
  return `${fullSize * Math.min(1, letters / text.length)}cqw`;
}
