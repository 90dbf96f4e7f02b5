import { html } from '../../../pages/html';

/**
 * For a parish with no photograph. The greys are a mask, so it takes the page's accent. The phone's
 * assets/church.png is this drawing, 1,200 pixels wide.
 */
export const churchDrawing = html`<svg viewBox="-600 0 1200 560" aria-hidden="true">
  <defs>
    <path
      id="cypress"
      d="M0-170C22-130 34-50 22-16Q14 0 3 0V14H-3V0Q-14 0-22-16C-34-50-22-130 0-170Z"
    />
    <path id="lancet" d="M-11 0V-40Q-11-54 0-62Q11-54 11-40V0Z" />
    <path id="bird" d="M-22-6Q-8-12 0 0Q8-14 24-10Q9-7 0 7Q-8-5-22-6Z" />
    <path
      id="cloud"
      d="M-90 0A22 22 0 0 1-58-20A36 36 0 0 1 10-32A28 28 0 0 1 58-18A22 22 0 0 1 90 0Z"
    />
    <g id="side">
      <path d="M70 500V330L170 388V500Z" fill="#8c8c8c" />
      <path d="M70 316L182 381V395L70 330Z" fill="#e6e6e6" />
      <path d="M160 500V366L171 330L182 366V446L192 462V500Z" fill="#bfbfbf" />
      <path d="M66 500V262L78 214L90 262V432L98 448V500Z" fill="#cccccc" />
      <use href="#lancet" x="128" y="462" fill="#000" />
    </g>
    <mask id="ink" maskUnits="userSpaceOnUse" x="-600" y="0" width="1200" height="560">
      <circle
        cy="330"
        r="480"
        fill="none"
        stroke="#121212"
        stroke-width="480"
        stroke-dasharray="41.89"
        stroke-dashoffset="20.94"
      />
      <circle cy="330" r="240" fill="none" stroke="#4d4d4d" stroke-width="2" />
      <circle
        cy="330"
        r="228"
        fill="none"
        stroke="#4d4d4d"
        stroke-width="5"
        stroke-dasharray="0 14.33"
        stroke-linecap="round"
      />
      <g fill="#2b2b2b">
        <use href="#cloud" x="-410" y="200" />
        <use href="#cloud" transform="translate(450 262) scale(-.8 .8)" />
      </g>
      <g fill="#b3b3b3">
        <use href="#bird" x="318" y="140" />
        <use href="#bird" transform="translate(376 108) scale(.7)" />
        <use href="#bird" transform="translate(392 160) scale(.55)" />
      </g>
      <path d="M-600 392Q-450 326-280 402T60 420T360 396T600 372V560H-600Z" fill="#333" />
      <path d="M-600 470Q-420 408-200 464T220 462T600 432V560H-600Z" fill="#595959" />
      <use href="#side" />
      <use href="#side" transform="scale(-1 1)" />
      <path d="M-32 260V164H32V260Z" fill="#8c8c8c" />
      <path
        d="M-40 170L-26 150L-3 66V52H-14V46H-3V32H3V46H14V52H3V66L26 150L40 170Z"
        fill="#e6e6e6"
      />
      <use href="#lancet" transform="translate(0 218) scale(.9 .64)" fill="#000" />
      <path d="M-67 500V288L0 236L67 288V500Z" fill="#a6a6a6" />
      <path d="M-67 280L0 226L67 280V295L0 241L-67 295Z" fill="#e6e6e6" />
      <circle cy="326" r="40" fill="#000" stroke="#e6e6e6" stroke-width="6" />
      <circle
        cy="326"
        r="24"
        fill="none"
        stroke="#e6e6e6"
        stroke-width="28"
        stroke-dasharray="2.566 10"
        stroke-dashoffset="1.283"
      />
      <circle cy="326" r="11" fill="#000" stroke="#e6e6e6" stroke-width="4" />
      <path d="M-38 500V444Q-38 406 0 386Q38 406 38 444V500Z" fill="#1a1a1a" />
      <path d="M-29 500V446Q-29 414-1 398V500ZM29 500V446Q29 414 1 398V500Z" fill="#f2f2f2" />
      <path d="M-600 532Q-300 490 0 494T600 518V560H-600Z" fill="#999" />
      <path d="M-38 493H38L96 560H-96Z" fill="#262626" />
      <g fill="#d9d9d9">
        <use href="#cypress" x="-268" y="498" />
        <use href="#cypress" transform="translate(-326 508) scale(.72)" />
        <use href="#cypress" transform="translate(272 500) scale(.86)" />
      </g>
      <g fill="#8c8c8c">
        <use href="#cypress" transform="translate(-486 442) scale(.36)" />
        <use href="#cypress" transform="translate(440 426) scale(.42)" />
        <use href="#cypress" transform="translate(474 424) scale(.3)" />
      </g>
    </mask>
  </defs>
  <rect x="-600" width="1200" height="560" fill="currentColor" mask="url(#ink)" />
</svg>`;
