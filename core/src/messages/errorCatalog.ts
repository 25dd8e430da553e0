import { defineText, type LocalizedText } from "./localize";

function defineError(
  status: number,
  en: string,
  portuguese: string,
): { status: number; text: LocalizedText } {
  return { status, text: defineText(en, portuguese) };
}

export const ERROR_CATALOG = {
  // Requests
  unauthenticated: defineError(401, "Sign in to continue.", "Entre para continuar."),
  forbidden: defineError(
    403,
    "You don't have permission to do this.",
    "Você não tem permissão para fazer isso.",
  ),
  not_found: defineError(
    404,
    "This doesn't exist, or you don't have access to it.",
    "Isto não existe, ou você não tem acesso.",
  ),
  invalid_input: defineError(422, "Check “{{field}}”.", "Confira “{{field}}”."),
  malformed_request: defineError(
    422,
    "The request could not be read.",
    "Não foi possível ler a requisição.",
  ),
  body_too_large: defineError(
    413,
    "A request can be at most {{limit}} MB.",
    "Uma requisição pode ter no máximo {{limit}} MB.",
  ),
  id_in_use: defineError(
    409,
    "This was already sent for something else. Start again.",
    "Isto já foi enviado para outro item. Comece de novo.",
  ),
  write_rate_limit: defineError(
    429,
    "The limit is {{limit}} changes a minute. Try again shortly.",
    "O limite é de {{limit}} alterações por minuto. Tente de novo em instantes.",
  ),
  internal_error: defineError(
    500,
    "Something went wrong on our side. Try again.",
    "Algo deu errado do nosso lado. Tente de novo.",
  ),
  database_unavailable: defineError(
    503,
    "The server can't reach its database. Try again shortly.",
    "O servidor está sem acesso ao banco de dados. Tente de novo em instantes.",
  ),
  mail_unavailable: defineError(
    503,
    "We couldn't send the email. Try again shortly.",
    "Não conseguimos enviar o e-mail. Tente de novo em instantes.",
  ),
  storage_unavailable: defineError(
    503,
    "The server couldn't store the image. Try again shortly.",
    "O servidor não conseguiu guardar a imagem. Tente de novo em instantes.",
  ),

  // Accounts and plans
  invalid_code: defineError(
    422,
    "That code is wrong or has expired. Check it or ask for a new one.",
    "O código está errado ou expirou. Confira ou peça outro.",
  ),
  hourly_code_limit: defineError(
    429,
    "The limit is {{limit}} codes an hour. Try again later.",
    "O limite é de {{limit}} códigos por hora. Tente mais tarde.",
  ),
  daily_code_limit: defineError(
    429,
    "The limit is {{limit}} codes a day. Try again tomorrow.",
    "O limite é de {{limit}} códigos por dia. Tente amanhã.",
  ),
  purchases_unavailable: defineError(
    403,
    "Purchases are not available on this server.",
    "Compras não estão disponíveis neste servidor.",
  ),
  invalid_purchase: defineError(
    422,
    "The store did not confirm this purchase.",
    "A loja não confirmou esta compra.",
  ),
  purchase_in_use: defineError(
    409,
    "This purchase belongs to another account.",
    "Esta compra pertence a outra conta.",
  ),
  plan_required: defineError(
    403,
    "This needs the organizer to have Copaviva Pro.",
    "Para isso, o organizador precisa do Copaviva Pro.",
  ),
  moderator_read_only: defineError(
    403,
    "The organizer's plan has ended, so moderators can only read.",
    "O plano do organizador terminou, então moderadores só podem consultar.",
  ),
  moderator_limit: defineError(
    422,
    "A championship can have at most {{limit}} moderators.",
    "Um campeonato pode ter no máximo {{limit}} moderadores.",
  ),
  sponsor_limit: defineError(
    422,
    "A championship can have at most {{limit}} sponsors.",
    "Um campeonato pode ter no máximo {{limit}} patrocinadores.",
  ),
  already_staff: defineError(
    409,
    "You already help run this championship.",
    "Você já faz parte da organização deste campeonato.",
  ),

  // Settings and fixtures
  points_order: defineError(
    422,
    "A win must be worth at least a draw, and a draw at least a loss.",
    "A vitória deve valer ao menos o empate, e o empate ao menos a derrota.",
  ),
  members_only_needs_invite: defineError(
    422,
    "Only an invite-only championship can be members-only.",
    "Só um campeonato por convite pode ser restrito a participantes.",
  ),
  group_settings_required: defineError(
    422,
    "Choose the number of groups and how many advance from each.",
    "Escolha o número de grupos e quantos avançam de cada um.",
  ),
  too_few_qualifiers: defineError(
    422,
    "At least 2 teams must advance.",
    "Pelo menos 2 times precisam avançar.",
  ),
  too_many_next_placed: defineError(
    422,
    "At most {{limit}} next-placed teams can advance.",
    "No máximo {{limit}} times podem avançar por índice técnico.",
  ),
  too_few_teams: defineError(
    409,
    "Fixtures need at least {{minimum}} approved teams.",
    "São necessários pelo menos {{minimum}} times aprovados para gerar os jogos.",
  ),
  group_size_limit: defineError(
    422,
    "A league or group can have at most {{limit}} teams.",
    "Uma liga ou grupo pode ter no máximo {{limit}} times.",
  ),
  match_limit: defineError(
    422,
    "A championship can have at most {{limit}} matches.",
    "Um campeonato pode ter no máximo {{limit}} jogos.",
  ),
  invalid_draw: defineError(
    422,
    "The draw must list each approved team exactly once.",
    "O sorteio deve listar cada time aprovado exatamente uma vez.",
  ),
  uneven_groups: defineError(
    422,
    "There must be {{groupCount}} groups whose sizes differ by at most one team.",
    "Deve haver {{groupCount}} grupos, com diferença de no máximo um time entre eles.",
  ),
  competition_started: defineError(
    409,
    "Teams, format and fixtures can't change once a result is validated.",
    "Times, formato e jogos não podem mudar depois do primeiro resultado validado.",
  ),
  modality_has_reports: defineError(
    409,
    "A result has been reported, so the sport can't change to one that is scored differently.",
    "Já há resultado informado, então não dá para trocar por uma modalidade com outra contagem.",
  ),
  not_published: defineError(
    409,
    "Publish the championship first.",
    "Publique o campeonato primeiro.",
  ),

  // Teams and players
  team_limit: defineError(
    422,
    "A championship can have at most {{limit}} teams.",
    "Um campeonato pode ter no máximo {{limit}} times.",
  ),
  request_limit: defineError(
    422,
    "This championship is at its limit of {{limit}} pending requests.",
    "Este campeonato chegou ao limite de {{limit}} inscrições pendentes.",
  ),
  roster_limit: defineError(
    422,
    "A roster can have at most {{limit}} players.",
    "Um elenco pode ter no máximo {{limit}} jogadores.",
  ),
  team_name_taken: defineError(
    409,
    "There is already a team called “{{name}}”.",
    "Já existe um time chamado “{{name}}”.",
  ),
  already_captain: defineError(
    409,
    "One person can captain only one team in a championship.",
    "Uma pessoa só pode ser capitã de um time por campeonato.",
  ),
  invite_required: defineError(
    403,
    "You need a valid invite to join this championship.",
    "Você precisa de um convite válido para entrar neste campeonato.",
  ),
  invite_not_found: defineError(
    404,
    "This invite isn't valid. Check the code or ask the organizer for a new one.",
    "Este convite não é válido. Confira o código ou peça outro ao organizador.",
  ),
  team_not_approved: defineError(
    409,
    "This team hasn't been approved.",
    "Este time não foi aprovado.",
  ),
  team_not_pending: defineError(
    409,
    "This request has already been answered.",
    "Esta inscrição já foi respondida.",
  ),
  team_withdrawn: defineError(409, "This team has already withdrawn.", "Este time já desistiu."),
  fixtures_required: defineError(409, "Generate the fixtures first.", "Gere os jogos primeiro."),
  answer_required: defineError(422, "Fill in “{{label}}”.", "Preencha “{{label}}”."),
  answer_not_number: defineError(
    422,
    "“{{label}}” must be a number.",
    "“{{label}}” deve ser um número.",
  ),
  answer_ambiguous_number: defineError(
    422,
    "In “{{label}}”, {{value}} could be thousands or a decimal. Write it without a thousands separator, or with another number of decimals.",
    "Em “{{label}}”, {{value}} pode ser milhar ou decimal. Escreva sem separador de milhar, ou com outra quantidade de casas decimais.",
  ),
  answer_not_phone: defineError(
    422,
    "“{{label}}” must be a phone number with 8 to 15 digits.",
    "“{{label}}” deve ser um telefone com 8 a 15 dígitos.",
  ),
  answer_not_option: defineError(
    422,
    "Choose one of the options for “{{label}}”.",
    "Escolha uma das opções de “{{label}}”.",
  ),
  link_used: defineError(
    404,
    "This link was already used or replaced. Ask for a new one.",
    "Este link já foi usado ou substituído. Peça um novo.",
  ),
  player_already_linked: defineError(
    409,
    "This player is already linked to an account.",
    "Este jogador já está vinculado a uma conta.",
  ),
  account_already_linked: defineError(
    409,
    "Your account is already linked to a player in this championship.",
    "Sua conta já está vinculada a um jogador deste campeonato.",
  ),

  // Results
  stale_revision: defineError(
    409,
    "This match changed since you opened it. Review it and try again.",
    "Este jogo mudou desde que você o abriu. Confira e tente de novo.",
  ),
  teams_undecided: defineError(
    409,
    "The teams for this match aren't decided yet.",
    "Os times deste jogo ainda não estão definidos.",
  ),
  nothing_to_answer: defineError(
    409,
    "There is no report from the other team to answer.",
    "Não há resultado do outro time para responder.",
  ),
  report_awaits_answer: defineError(
    409,
    "The other team has already reported. Confirm or dispute their result.",
    "O outro time já informou o resultado. Confirme ou conteste.",
  ),
  ruling_required: defineError(
    409,
    "Only the organizer can settle this match now.",
    "Agora só o organizador pode decidir este jogo.",
  ),
  version_limit: defineError(
    422,
    "A team can send at most {{limit}} versions of a result.",
    "Um time pode enviar no máximo {{limit}} versões de um resultado.",
  ),
  score_required: defineError(
    422,
    "Enter the score for both teams.",
    "Informe o placar dos dois times.",
  ),
  shootout_required: defineError(
    422,
    "Enter penalty shootout result",
    "Informe o resultado dos pênaltis",
  ),
  shootout_not_allowed: defineError(
    422,
    "Only a level knockout match has a shootout or tie-break.",
    "Só há pênaltis ou desempate em jogo eliminatório empatado.",
  ),
  outcome_needs_ruling: defineError(
    422,
    "Only the organizer can record a walkover or void a match.",
    "Só o organizador pode registrar W.O. ou anular um jogo.",
  ),
  knockout_needs_winner: defineError(
    422,
    "A knockout match needs a winner.",
    "Um jogo eliminatório precisa de um vencedor.",
  ),
  confirm_differs: defineError(
    422,
    "A confirmation can only add your own scorers, assists and goalkeeper. To change anything else, dispute the result.",
    "A confirmação só pode acrescentar autores, assistências e goleiro do seu time. Para mudar outra coisa, conteste o resultado.",
  ),
  goals_mismatch: defineError(
    422,
    "{{team}}: the summary adds up to {{listed}}, but the score is {{score}}.",
    "{{team}}: a súmula soma {{listed}}, mas o placar é {{score}}.",
  ),
  sets_mismatch: defineError(
    422,
    "Each set needs a winner, and the sets won must match the score.",
    "Cada set precisa de um vencedor, e os sets vencidos devem bater com o placar.",
  ),
  detail_not_in_modality: defineError(
    422,
    "The summary has details that this sport doesn't record.",
    "A súmula tem detalhes que esta modalidade não registra.",
  ),
  player_not_in_team: defineError(
    422,
    "A player in the summary doesn't belong to {{team}}.",
    "Um jogador da súmula não pertence a {{team}}.",
  ),
  card_needs_player: defineError(
    422,
    "Each card must name one player.",
    "Cada cartão deve indicar um jogador.",
  ),
  invalid_assist: defineError(
    422,
    "An assist is by a team-mate of the scorer, for one goal, and never on an own goal.",
    "A assistência é de um companheiro do autor, vale para um gol e nunca para gol contra.",
  ),
  later_matches_reported: defineError(
    409,
    "This changes who advances and would reset: {{matches}}.",
    "Isto muda quem avança e reiniciaria: {{matches}}.",
  ),

  // Scheduling
  match_already_played: defineError(
    409,
    "A match in this schedule has been played meanwhile. Review the proposal again.",
    "Um jogo desta agenda já foi disputado. Revise a proposta.",
  ),
  nothing_to_schedule: defineError(
    409,
    "There are no unplayed matches to schedule.",
    "Não há jogos pendentes para agendar.",
  ),
  nothing_to_postpone: defineError(
    409,
    "This round has no dated matches left to play.",
    "Esta rodada não tem jogos com data por disputar.",
  ),
  schedule_too_long: defineError(
    422,
    "The matches don't fit in {{limit}} years. Add days, times or venues.",
    "Os jogos não cabem em {{limit}} anos. Acrescente dias, horários ou locais.",
  ),

  // Images
  photo_limit: defineError(
    422,
    "A gallery can have at most {{limit}} photos.",
    "Uma galeria pode ter no máximo {{limit}} fotos.",
  ),
  invalid_image: defineError(
    422,
    "Send a JPEG, PNG or WebP image.",
    "Envie uma imagem JPEG, PNG ou WebP.",
  ),
  image_too_large: defineError(
    413,
    "An image can be at most {{limit}} MB.",
    "Uma imagem pode ter no máximo {{limit}} MB.",
  ),
  image_pixel_limit: defineError(
    422,
    "An image can have at most {{limit}} megapixels.",
    "Uma imagem pode ter no máximo {{limit}} megapixels.",
  ),
};

export type ErrorCode = keyof typeof ERROR_CATALOG;
